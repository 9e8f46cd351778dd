import type { PhotoSize } from '@spotting/core/wire/photos';

/** Photos kept for good, found by id. No path is stored, since iOS moves the app's folder. */
export interface PhotoFileStore {
  has(id: string, size: PhotoSize): Promise<boolean>;
  /** An address that an image view can show, or undefined when the photo is not on this phone. */
  uri(id: string, size: PhotoSize): Promise<string | undefined>;
  /** Takes over a temporary file, such as the image manipulator's output. */
  adopt(id: string, size: PhotoSize, temporaryUri: string): Promise<void>;
  write(id: string, size: PhotoSize, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The full-size photo, or undefined when it is not on this phone. */
  readOriginal(id: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Removes both sizes, unless `sizes` names fewer. */
  remove(id: string, sizes?: readonly PhotoSize[]): Promise<void>;
  /** What every photo on this phone takes, whoever it belongs to. */
  bytesUsed(): Promise<number>;
}

export const photoFileName = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;
