import type * as onPhone from './decodePicture';
import { photoFiles } from './photoFiles';

// In a browser the image manipulator scales in JavaScript, and keeps a PNG of every step for good.

function encode(bitmap: ImageBitmap, longEdge: number, quality: number): Promise<Blob> {
  const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality }).finally(() => (canvas.width = 0));
}

export const decodePicture: typeof onPhone.decodePicture = async (source) => {
  const bitmap = await createImageBitmap(
    new Blob(['uri' in source ? (source.file ?? '') : source]),
  );
  return {
    longEdge: Math.max(bitmap.width, bitmap.height),
    async store(id, size, longEdge, quality) {
      const jpeg = await encode(bitmap, longEdge, quality);
      await photoFiles.write(id, size, new Uint8Array(await jpeg.arrayBuffer()));
    },
    release: () => bitmap.close(),
  };
};
