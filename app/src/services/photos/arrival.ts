import { printOf } from '@spotting/core/photos/photoId';
import { formatOffset } from '@spotting/core/time/observedAt';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../storage/pickedFile';
import { inspectPhoto } from './inspectPhoto';
import type { PhotoSource } from './photoImport';

/** A photo on its way into a draft. */
export interface Arrival {
  source: PhotoSource;
  print: string;
  /** ISO 8601, with an offset only if the file has one. */
  takenAt?: string;
}

/** A file that tells nothing of itself may still decode, so it is not turned away here. */
export async function arrivalOf(source: PickedFile): Promise<Arrival> {
  const photo = await inspectPhoto(source).catch(() => undefined);
  const { print = printOf(randomUUID()), takenAt, zone } = photo ?? {};
  const offset = zone === undefined ? '' : formatOffset(zone);
  return { source, print, takenAt: takenAt && takenAt + offset };
}
