/** The body to send under `Content-Encoding: gzip`, in a browser or in Node. */
export const gzipBody = (text: string): Promise<ArrayBuffer | string> =>
  new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
