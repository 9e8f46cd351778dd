/**
 * React Native compresses a text body itself, off the JavaScript thread, when it is sent under
 * `Content-Encoding: gzip`. iOS would do so to bytes that were already compressed, too.
 */
export const gzipBody = (start: string) => async (end: string) => start + end;
