import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildServer } from './lib/build.js';
import { install } from './lib/install.js';
import { inRoot, toolPath } from './lib/processes.js';
import { serve } from './lib/serve.js';

/** Home routers mostly use 192.168, while VPNs and container bridges mostly do not. */
function lanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

install();
await buildServer();
const { port } = await serve({ API_ONLY: 'true', HOST: '0.0.0.0' });

const address = lanAddress();
if (!address && !process.env.EXPO_PUBLIC_API_URL) {
  console.error("This computer is on no network. Join the phone's, or set EXPO_PUBLIC_API_URL.");
  process.exit(1);
}
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${address}:${port}`;
console.log(`The phone will call ${apiUrl}. Set EXPO_PUBLIC_API_URL if it cannot reach that.`);
console.log(`
The stores' Expo Go runs only the newest SDK, and this app is on SDK 57:
  1. Install Expo Go for SDK 57 from https://expo.dev/go.
  2. For an iPhone, run "npx expo login" here, and sign in to the same account in Expo Go.
  3. Scan the QR code below.
`);

const expo = spawn(process.execPath, [toolPath('expo'), 'start', ...process.argv.slice(2)], {
  cwd: inRoot('app'),
  stdio: 'inherit',
  env: { ...process.env, NODE_ENV: 'development', EXPO_PUBLIC_API_URL: apiUrl },
});
// Either one ending ends the other.
expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
  process.emit('SIGTERM');
});
process.on('exit', () => expo.kill());
