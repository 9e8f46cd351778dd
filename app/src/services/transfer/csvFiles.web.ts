import type * as onPhone from './csvFiles';

const DOWNLOAD_GRACE_MS = 60_000;

export const readPickedFile: typeof onPhone.readPickedFile = async ({ uri, file }, checkSize) => {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser gave no file.');
  checkSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
};

export const shareCsv: typeof onPhone.shareCsv = async (name, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
};
