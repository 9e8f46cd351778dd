import { HOURS_AHEAD, HOURS_BEHIND } from '@spotting/core/live/liveWindow';
import { z } from 'zod';
import type { Settings } from '../settings';

const CALL_TIMEOUT_MS = 8000;
/** Makes the two halves overlap, and keeps 12 hours ahead covered while a board is cached. */
const SPARE_MINUTES = 10;
const HALF_MINUTES = (HOURS_BEHIND + HOURS_AHEAD) * 30;

export const ATTRIBUTION = 'Flight data by AeroDataBox';

/** One call spans at most 12 hours, so a board takes two. Each starts this many minutes from now. */
export const CALL_OFFSETS = [-HOURS_BEHIND * 60, -HOURS_BEHIND * 60 + HALF_MINUTES];

const RAPID_API_HOST = 'aerodatabox.p.rapidapi.com';
const CHANNELS = {
  direct: { url: 'https://api.aerodatabox.com', keyHeader: 'x-api-key', headers: {} },
  rapidapi: {
    url: `https://${RAPID_API_HOST}`,
    keyHeader: 'x-rapidapi-key',
    headers: { 'x-rapidapi-host': RAPID_API_HOST },
  },
  apimarket: {
    url: 'https://prod.api.market/api/v1/aedbx/aerodatabox',
    keyHeader: 'x-api-market-key',
    headers: {},
  },
};

const rowsSchema = z.array(z.unknown()).nullish();
const replySchema = z.object({ departures: rowsSchema, arrivals: rowsSchema });
export type SourceReply = z.infer<typeof replySchema>;

export class SourceRefusal extends Error {
  constructor(readonly status: number) {
    super(`The flight source answered ${status}.`);
  }
}

export async function callSource(settings: Settings, icao: string, offsetMinutes: number) {
  const { url, keyHeader, headers } = CHANNELS[settings.AERODATABOX_CHANNEL];
  const base = (settings.AERODATABOX_URL ?? url).replace(/\/$/, '');
  const query = new URLSearchParams({
    offsetMinutes: `${offsetMinutes}`,
    durationMinutes: `${HALF_MINUTES + SPARE_MINUTES}`,
    direction: 'Both',
    withLeg: 'true',
    withCodeshared: 'false',
    withCancelled: 'false',
    withCargo: 'true',
    withPrivate: 'true',
  });
  const response = await fetch(`${base}/flights/airports/icao/${icao}?${query}`, {
    headers: { ...headers, accept: 'application/json', [keyHeader]: `${settings.AERODATABOX_KEY}` },
    // A redirect would carry the key to another host.
    redirect: 'error',
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new SourceRefusal(response.status);
  }
  return response.status === 204 ? {} : replySchema.parse(await response.json());
}
