import { THUMBNAIL_LONG_EDGE } from '@spotting/core/wire/photos';
import { useEffect, useState } from 'react';
import { oneAtATime } from '../../utils/oneAtATime';
import type * as onPhone from './useSmallCopy';

// A browser keeps what an <img> shows at full size, so each gets a small copy as it comes into view.

const copies = new WeakMap<Blob, string>();
const inTurn = oneAtATime();

async function smallCopyOf(file: Blob): Promise<string> {
  const bitmap = await createImageBitmap(file, {
    resizeWidth: THUMBNAIL_LONG_EDGE,
    resizeQuality: 'medium',
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return canvas.toDataURL('image/webp');
}

export const useSmallCopy: typeof onPhone.useSmallCopy = ({ preview, file }) => {
  const [, setMade] = useState<Blob>();
  const copy = preview ?? (file && copies.get(file));
  useEffect(() => {
    if (copy || !file) return;
    let isWanted = true;
    void inTurn(async () => {
      // A file that does not decode keeps an empty frame, and is named when it is attached.
      if (isWanted && !copies.has(file)) copies.set(file, await smallCopyOf(file).catch(() => ''));
      if (isWanted) setMade(file);
    });
    return () => void (isWanted = false);
  }, [copy, file]);
  return copy || undefined;
};
