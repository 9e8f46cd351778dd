import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../storage/pickedFile';

/** Opens the system's file picker, which has no limit. The files are read where they are. */
export async function pickPictureFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: 'image/*',
    multiple: true,
    base64: false,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ uri, name, file }) => ({ uri, name, file }));
}
