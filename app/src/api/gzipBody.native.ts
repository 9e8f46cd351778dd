/**
 * React Native compresses a text body itself, off the JavaScript thread, when it sees that header.
 * iOS would do so to bytes that were already compressed, too.
 */
export const gzipBody = async (text: string): Promise<ArrayBuffer | string> => text;
