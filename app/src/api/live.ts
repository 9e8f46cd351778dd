import type { TimeWindow } from '@spotting/core/live/liveWindow';
import { liveFlightsSchema } from '@spotting/core/wire/live';
import type { ApiClient } from './client';

/** The server may have to wait for its turn at the source, and then make two calls. */
const TIMEOUT_MS = 35_000;

export const liveApi = ({ call }: ApiClient) => ({
  flights: (icao: string, { from, to }: TimeWindow) =>
    call(liveFlightsSchema, {
      url: '/live',
      params: { icao, from: new Date(from).toISOString(), to: new Date(to).toISOString() },
      timeout: TIMEOUT_MS,
    }),
});
