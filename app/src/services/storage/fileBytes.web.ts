import type * as onPhone from './fileBytes';

export const bytesOf: typeof onPhone.bytesOf = ({ file }) => {
  if (!file) throw new Error('The browser gave no file.');
  return {
    size: file.size,
    read: async (from, length) =>
      new Uint8Array(await file.slice(from, from + length).arrayBuffer()),
  };
};
