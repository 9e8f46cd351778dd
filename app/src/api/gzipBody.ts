/**
 * Starts on the body to send under `Content-Encoding: gzip`, in a browser or in Node. The function
 * that it returns takes the end of the text.
 */
export function gzipBody(start: string): (end: string) => Promise<ArrayBuffer | string> {
  const { readable, writable } = new CompressionStream('gzip');
  const body = new Response(readable).arrayBuffer();
  const writer = writable.getWriter();
  const write = (text: string) => writer.write(new TextEncoder().encode(text));
  const started = write(start);
  return (end) => Promise.all([started, write(end), writer.close()]).then(() => body);
}
