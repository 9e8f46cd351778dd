import { File, Paths } from 'expo-file-system';
import { reportFailure } from '../diagnostics/reportFailure';

/** Pickers leave whole copies in the cache. Any other address is the user's own file, and stays. */
export function discardPickedCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch (error) {
    reportFailure('remove a picked copy', error);
  }
}
