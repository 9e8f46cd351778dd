import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const UNIFORM_TYPES = {
  'text/plain': 'public.plain-text',
  'text/csv': 'public.comma-separated-values-text',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
};

export interface OutgoingFile {
  append(piece: Uint8Array | string): void;
  /** Hands it to the user: the share sheet on a phone, a download in a browser. */
  share(): Promise<void>;
  discard(): void;
}

/**
 * A file for the user, written a piece at a time. It stays in the cache until the next of its type
 * replaces it, since the receiving app may read it later.
 */
export function outgoingFile(name: string, mimeType: keyof typeof UNIFORM_TYPES): OutgoingFile {
  const UTI = UNIFORM_TYPES[mimeType];
  const folder = new Directory(Paths.cache, UTI);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  return {
    append: (piece) => file.write(piece, { append: true }),
    share: () => shareAsync(file.uri, { mimeType, UTI }),
    discard: () => file.delete(),
  };
}
