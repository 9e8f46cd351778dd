import type { PhotoSize } from '@spotting/core/wire/photos';

/** Where photo files live: a folder, or an S3-compatible bucket. */
export interface FileStore {
  /** Resolves once the whole file is stored for good. */
  put(path: string, jpeg: Buffer): Promise<void>;
  get(path: string): Promise<Buffer | undefined>;
  /** In bytes, or undefined when there is no such file. */
  sizeOf(path: string): Promise<number | undefined>;
  /** The size of each file in a folder, by path. */
  list(folder: string): Promise<Map<string, number>>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Removes what writes that were cut short before `limit` left in a folder. */
  removeLeftovers?(folder: string, limit: Date): Promise<void>;
}

/** Both ids are checked UUIDs, so a path can never leave its owner's folder. */
export const photoPath = (userId: string, id: string, size: PhotoSize) =>
  `${userId}/${id}.${size}.jpg`;
