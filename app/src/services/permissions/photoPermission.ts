import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

/** The system asks only the first time, and only on iOS and on Android 12 or older. */
export async function askForPhotos(): Promise<boolean> {
  const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
  return granted || accessPrivileges === 'limited';
}

export const askForCamera = async (): Promise<boolean> =>
  (await requestCameraPermissionsAsync()).granted;
