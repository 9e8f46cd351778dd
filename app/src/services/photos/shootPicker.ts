import { Platform } from 'react-native';
import type { PickedFile } from '../storage/pickedFile';
import { pickPhotos } from './photoPicker';
import { pickPictureFiles } from './pickPictureFiles';

export const MAX_PHOTOS_AT_ONCE = 500;

/** Android's photo picker stops at 100, hides file names and cannot see a camera's card. */
export const pickShoot = (): Promise<PickedFile[]> =>
  Platform.OS === 'ios' ? pickPhotos(MAX_PHOTOS_AT_ONCE) : pickPictureFiles();
