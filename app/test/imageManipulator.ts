import { File, Paths } from 'expo-file-system';

// Stands in for expo-image-manipulator's native side. A picture is a file that ends in its size, as
// in "6000x4000". Like the real one, `resize` enlarges, and a released object cannot be used.

export const unreleased = new Set<object>();
let files = 0;

export function pictureFile(content: string | Uint8Array): string {
  const file = new File(Paths.cache, `picture-${files++}`);
  file.write(content);
  return file.uri;
}

/** A real JPEG with these EXIF tags, and XMP if given, as a picker hands it over. */
export async function cameraFile(name: string, tags: Record<string, string> = {}, xmp?: string) {
  const create = { width: 9, height: 6, channels: 3, background: 'navy' };
  const { Model = 'R7', ImageDescription = 'CAMERA', ...clock } = tags;
  const image = require('sharp')({ create }).withExif({
    IFD0: { Model, ImageDescription },
    IFD2: clock,
  });
  const jpeg = await (xmp ? image.withXmp(xmp) : image).jpeg().toBuffer();
  const uri = pictureFile(Uint8Array.from([...jpeg, ...Buffer.from(' 900x600')]));
  return { uri, name, fileName: name };
}

function shared<Members extends object>(members: Members) {
  const object = { ...members, release: () => void unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function sizeOf(source: any): [number, number] {
  if (unreleased.has(source)) return [source.width, source.height];
  const [, width, height] = /(\d+)x(\d+)$/.exec(new File(source).textSync()) ?? [];
  if (!width) throw new Error('Could not load the image');
  return [Number(width), Number(height)];
}

/** What a saved picture holds. Replace `encode` where it has to be a real JPEG. */
export const encoder = {
  encode: async (width: number, height: number): Promise<string | Uint8Array> =>
    `${width}x${height}`,
};

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: unknown) {
    let wanted: { width?: number; height?: number } = {};
    const context: any = shared({
      resize: (size: typeof wanted) => ((wanted = size), context),
      async renderAsync() {
        const [across = 0, down = 0] = sizeOf(source);
        const scale = (wanted.width ?? 0) / across || (wanted.height ?? 0) / down || 1;
        const width = wanted.width ?? Math.floor(across * scale);
        const height = wanted.height ?? Math.floor(down * scale);
        const image: any = shared({
          width,
          height,
          saveAsync: async () => ({ uri: pictureFile(await encoder.encode(...sizeOf(image))) }),
        });
        return image;
      },
    });
    return context;
  },
};
