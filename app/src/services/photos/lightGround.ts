// A JPEG has no transparency, and Android's encoder puts black in its place, which hides a dark
// drawing. The image manipulator can add a ground only in a browser.

const SIGNATURES = ['\x89PNG', 'GIF8', 'RIFF'];
const PNG_COLOUR_TYPE_AT = 25;
const PNG_OPAQUE_RGB = 2;
const BMP_HEADER_BYTES = 54;

export const mayBeTransparent = (start: Uint8Array): boolean =>
  SIGNATURES.includes(String.fromCharCode(...start.subarray(0, 4)));

/** An empty 24-bit BMP: both phones decode it, and it needs no compressing. */
function emptyBitmap(width: number, height: number, rowBytes: number): Uint8Array {
  const bitmap = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bitmap.buffer);
  header.setUint16(0, 0x424d);
  header.setUint32(2, bitmap.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);
  return bitmap;
}

/** A PNG's pixels over white, as a BMP. Undefined when none of them is transparent. */
export function onLightGround(png: Uint8Array<ArrayBuffer>): Uint8Array | undefined {
  if (png[PNG_COLOUR_TYPE_AT] === PNG_OPAQUE_RGB) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const UPNG: typeof import('@pdf-lib/upng') = require('@pdf-lib/upng').default;
  const image = UPNG.decode(png.slice().buffer);
  const { width, height } = image;
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0));
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bitmap = emptyBitmap(width, height, rowBytes);
  let isTransparent = false;
  for (let y = 0, from = 0; y < height; y++) {
    // Rows run upwards, and colours from blue to red.
    let to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x++, from += 4) {
      const opacity = (pixels[from + 3] ?? 0) / 255;
      isTransparent ||= opacity < 1;
      for (let colour = 2; colour >= 0; colour--) {
        bitmap[to++] = 255 - (255 - (pixels[from + colour] ?? 0)) * opacity;
      }
    }
  }
  return isTransparent ? bitmap : undefined;
}
