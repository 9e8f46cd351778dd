import type * as onPhone from './outgoingFile';

const DOWNLOAD_GRACE_MS = 60_000;

export const outgoingFile: typeof onPhone.outgoingFile = (name, type) => {
  // The browser holds a Blob, on disk if need be, so the page's own memory does not grow.
  const pieces: Blob[] = [];
  return {
    append: (piece) => void pieces.push(new Blob([piece as BlobPart])),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces, { type }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
    },
    discard: () => void pieces.splice(0),
  };
};
