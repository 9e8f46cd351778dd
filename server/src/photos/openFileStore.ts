import { join } from 'node:path';
import type { Settings } from '../settings';
import { diskFileStore } from './diskFileStore';
import type { FileStore } from './fileStore';

export async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_BUCKET) return diskFileStore(join(settings.DATA_DIR, 'photos'));
  // The SDK is large, so it is loaded only where it is used.
  const { s3ClientFor, s3FileStore } = await import('./s3FileStore');
  return s3FileStore(s3ClientFor(settings), settings.S3_BUCKET);
}
