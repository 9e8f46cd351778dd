import { startTestServer } from './testServer';

// For jest, which cannot load the server itself. Prints the address, and runs until stdin closes.
const server = await startTestServer();
console.log(server.url);
process.stdin.resume().on('end', () => void server.close().then(() => process.exit()));
