import type { Shot } from '@spotting/core/photos/shots';
import type { ByteSource } from '@spotting/core/photos/readZip';
import { zoneMinutes } from '@spotting/core/time/observedAt';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load, type ExpandedTags } from 'exifreader';
import { z } from 'zod';

const HEAD_BYTES = 192 * 1024;
const MAX_SEARCHED_BYTES = 32 * 1024 * 1024;
const MAX_TEXT_LENGTH = 2000;

/** Where captions and keywords are kept, the most telling first. */
const TEXT_TAGS = {
  xmp: ['title', 'description', 'Headline', 'subject'],
  iptc: ['Object Name', 'Headline', 'Caption/Abstract', 'Keywords'],
  exif: ['ImageDescription', 'UserComment', 'XPTitle', 'XPComment', 'XPKeywords'],
};
const CLOCK_TAGS = ['DateTimeOriginal', 'OffsetTimeOriginal', 'DateTimeDigitized', 'Make', 'Model'];

const TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const ZONE = /[+-]\d\d:\d\d$/;
const realTime = z.iso.datetime({ local: true });

export interface Metadata extends Pick<Shot, 'takenAt' | 'zone' | 'camera'> {
  texts: string[];
  /** The small picture that a camera puts in the file, as a data address. */
  preview?: string;
}

type Tag = { value?: unknown; description?: string };

function tagsIn(bytes: Uint8Array): ExpandedTags | undefined {
  try {
    return load(bytes, {
      expanded: true,
      domParser: new DOMParser({ onError: onErrorStopParsing }),
      includeTags: {
        file: true,
        thumbnail: true,
        xmp: [...TEXT_TAGS.xmp, 'DateTimeOriginal', 'DateCreated'],
        iptc: TEXT_TAGS.iptc,
        exif: [...TEXT_TAGS.exif, ...CLOCK_TAGS, 'Orientation'],
      },
    });
  } catch {
    return undefined;
  }
}

function textOf(tags: ExpandedTags, group: keyof typeof TEXT_TAGS, name: string): string {
  const found = (tags[group] as Record<string, Tag | Tag[] | undefined> | undefined)?.[name] ?? [];
  const texts = [found].flat().map(({ value, description }) =>
    // Windows writes UTF-16, which a phone's TextDecoder does not know.
    name.startsWith('XP') && Array.isArray(value) && typeof value[0] === 'number'
      ? String.fromCharCode(...value.slice(0, MAX_TEXT_LENGTH).filter(Boolean))
      : description,
  );
  return texts.join(', ').trim().slice(0, MAX_TEXT_LENGTH);
}

function clockIn(tags: ExpandedTags): Pick<Shot, 'takenAt' | 'zone'> {
  const candidates = [
    textOf(tags, 'exif', 'DateTimeOriginal') + textOf(tags, 'exif', 'OffsetTimeOriginal'),
    textOf(tags, 'exif', 'DateTimeDigitized'),
    textOf(tags, 'xmp', 'DateTimeOriginal'),
    textOf(tags, 'xmp', 'DateCreated'),
  ];
  for (const text of candidates) {
    const [, year, month, day, time] = TIME.exec(text) ?? [];
    // A camera whose clock was never set writes zeros, which `Date.parse` accepts on Hermes.
    const takenAt = realTime.safeParse(`${year}-${month}-${day}T${time}`).data;
    const offset = text.endsWith('Z') ? '+00:00' : ZONE.exec(text)?.[0];
    if (takenAt) return { takenAt, zone: offset ? zoneMinutes(offset) : undefined };
  }
  return {};
}

const isJpeg = (tags: ExpandedTags) => tags.file?.FileType?.value === 'jpeg';
// A JPEG's size follows its metadata. Other formats may keep theirs at the end.
const isComplete = (tags: ExpandedTags) =>
  isJpeg(tags) ? tags.file?.['Image Width'] : clockIn(tags).takenAt;

/** Reads no pixels, and as a rule only the start of the file. Undefined if it is not a picture. */
export async function readMetadata(source: ByteSource): Promise<Metadata | undefined> {
  let tags = tagsIn(await source.read(0, HEAD_BYTES));
  if (tags && !isComplete(tags) && source.size > HEAD_BYTES) {
    tags = tagsIn(await source.read(0, MAX_SEARCHED_BYTES));
  }
  if (!tags || (isJpeg(tags) && !isComplete(tags))) return undefined;

  const groups = Object.entries(TEXT_TAGS) as [keyof typeof TEXT_TAGS, string[]][];
  const texts = groups.flatMap(([group, names]) => names.map((name) => textOf(tags, group, name)));
  // The small picture is stored as the sensor lay, and would show on its side.
  const preview = (tags.exif?.Orientation?.value ?? 1) === 1 && tags.thumbnail?.base64;
  return {
    ...clockIn(tags),
    camera: textOf(tags, 'exif', 'Model') || textOf(tags, 'exif', 'Make') || undefined,
    texts: texts.filter(Boolean),
    preview: preview ? `data:image/jpeg;base64,${preview}` : undefined,
  };
}
