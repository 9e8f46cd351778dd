import type { PhotoSize } from '@spotting/core/wire/photos';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { bytesOf } from '../storage/fileBytes';
import type { PickedFile } from '../storage/pickedFile';
import { mayBeTransparent, onLightGround } from './lightGround';
import { photoFiles } from './photoFiles';

export interface Picture {
  longEdge: number;
  /** Stores it as a JPEG, on white where it is transparent. Ask for the larger size first. */
  store(id: string, size: PhotoSize, longEdge: number, quality: number): Promise<void>;
  release(): void;
}

/** Decodes `source` upright and, if `size` is given, scales it. The caller releases the result. */
async function render(source: string | ImageRef, size?: { width: number } | { height: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function withCacheFile<Result>(bytes: Uint8Array, decode: (uri: string) => Promise<Result>) {
  const file = new File(Paths.cache, 'decoding');
  file.write(bytes);
  return decode(file.uri).finally(() => file.delete());
}

async function decodeFile(uri: string): Promise<Picture> {
  let needsGround = mayBeTransparent(await bytesOf({ uri, name: '' }).read(0, 4));
  // The picker's own width and height can be 0, or from before the rotation.
  let image = await render(uri);
  const replace = (next: ImageRef) => {
    image.release();
    image = next;
  };

  async function addGround() {
    const png = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    const flattened = onLightGround(await png.bytes().finally(() => png.delete()));
    if (flattened) replace(await withCacheFile(flattened, render));
    needsGround = false;
  }

  return {
    longEdge: Math.max(image.width, image.height),
    async store(id, size, longEdge, compress) {
      // `resize` would enlarge a small image, and stretch one that is given both sides.
      if (Math.max(image.width, image.height) > longEdge) {
        const side = image.width >= image.height ? { width: longEdge } : { height: longEdge };
        replace(await render(image, side));
      }
      if (needsGround) await addGround();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      await photoFiles.adopt(id, size, saved.uri);
    },
    release: () => image.release(),
  };
}

export const decodePicture = (source: PickedFile | Uint8Array<ArrayBuffer>): Promise<Picture> =>
  'uri' in source ? decodeFile(source.uri) : withCacheFile(source, decodeFile);
