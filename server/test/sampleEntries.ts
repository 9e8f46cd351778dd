import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function sampleEntry(overrides: Record<string, unknown> = {}): any {
  return {
    id: randomUUID(),
    kind: 'spotted',
    registrationRaw: 'g-euoa',
    airlineId: 'BAW',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-07-15T12:00:00+01:00',
    photoIds: [],
    createdAt: '2024-07-15T11:00:00.000Z',
    updatedAt: '2024-07-15T11:00:00.000Z',
    ...overrides,
  };
}

/** `entry` as edited `seconds` later. */
export function edited(entry: any, changes: Record<string, unknown>, seconds = 1) {
  const updatedAt = new Date(Date.parse(entry.updatedAt) + seconds * 1000).toISOString();
  return { ...entry, baseUpdatedAt: entry.updatedAt, updatedAt, ...changes };
}

export const sampleJpeg = (width = 900, height = 600, background = 'steelblue') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function photoForm(fields: Record<string, string>, file: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** A JPEG that does not compress, of about 0.7 bytes a pixel. */
export function noisyJpeg(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .jpeg({ quality: 90 })
    .toBuffer();
}
