import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '../storage/pickedFile';
import { pickPictureFiles } from './pickPictureFiles';

// At full quality the pickers hand over the file as it is, with its EXIF.
const UNTOUCHED = { mediaTypes: 'images', quality: 1 } as const;

const filesOf = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? uri.replace(/.*\//, '') }));

/** Opens the system's picker. `limit` must be at least 1, and a browser ignores it. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  // The image picker of a browser loads every picture, and refuses them all for one text file.
  if (Platform.OS === 'web') return pickPictureFiles();
  return filesOf(
    await launchImageLibraryAsync({
      ...UNTOUCHED,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}

export const hasCamera = Platform.OS !== 'web';

export const takePhoto = async (): Promise<PickedFile[]> =>
  filesOf(await launchCameraAsync(UNTOUCHED));

/** What was picked while Android had ended the app behind the picker. It is given out once. */
export async function recoverPickedPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? filesOf(result) : [];
}
