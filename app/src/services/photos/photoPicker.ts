import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { z } from 'zod';

export interface PickedPhoto {
  uri: string;
  /** ISO 8601, with an offset only if the file has one. A browser gives no time. */
  takenAt?: string;
}

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d$/;
const realTime = z.iso.datetime({ local: true, offset: true });

function takenAt({ exif }: ImagePickerAsset): string | undefined {
  const [, year, month, day, time] = EXIF_TIME.exec(String(exif?.DateTimeOriginal)) ?? [];
  const offset = EXIF_OFFSET.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  // A camera whose clock was never set writes zeros, which `Date.parse` accepts on Hermes.
  return realTime.safeParse(`${year}-${month}-${day}T${time}${offset}`).data;
}

const photosOf = ({ assets }: ImagePickerResult): PickedPhoto[] =>
  (assets ?? []).map((asset) => ({ uri: asset.uri, takenAt: takenAt(asset) }));

/** Opens the system's picker. `limit` must be at least 1, and a browser ignores it. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  return photosOf(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
      exif: true,
      quality: 1,
    }),
  );
}

/** What was picked while Android had ended the app behind the picker. It is given out once. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? photosOf(result) : [];
}
