import { PRINT_LENGTH } from '@spotting/core/photos/photoId';
import { printInName } from '@spotting/core/photos/photoName';
import type { ByteSource } from '@spotting/core/photos/readZip';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { bytesOf } from '../storage/fileBytes';
import type { PickedFile } from '../storage/pickedFile';
import { loadPhotoTools } from './loadPhotoTools';
import type { Metadata } from './readMetadata';

const PRINTED_BYTES = 64 * 1024;

export interface InspectedPhoto extends PickedFile, Metadata {
  print: string;
}

/** Of the end of the file, since Android blanks the GPS position at its start as it hands it over. */
export async function printOfFile(source: ByteSource, takenAt = ''): Promise<string> {
  const facts = new TextEncoder().encode(`${source.size} ${takenAt}`);
  const tail = await source.read(Math.max(0, source.size - PRINTED_BYTES), PRINTED_BYTES);
  const printed = new Uint8Array(facts.length + tail.length);
  printed.set(facts);
  printed.set(tail, facts.length);
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, printed));
  const digits = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0'));
  return digits.join('').slice(0, PRINT_LENGTH);
}

/** What a file says about itself, without decoding it. Undefined when it is not a picture. */
export async function inspectPhoto(picked: PickedFile): Promise<InspectedPhoto | undefined> {
  const { readMetadata } = await loadPhotoTools();
  try {
    const source = bytesOf(picked);
    const metadata = await readMetadata(source);
    if (!metadata) return undefined;
    const print = printInName(picked.name) ?? (await printOfFile(source, metadata.takenAt));
    return { ...picked, ...metadata, print };
  } catch {
    // Gone, or on a card that was pulled out.
    return undefined;
  }
}
