import {
  HOURS_AHEAD,
  HOURS_BEHIND,
  liveWindowAt,
  type TimeWindow,
} from '@spotting/core/live/liveWindow';
import { HOUR_MS } from '@spotting/core/time/durations';
import {
  LIVE_NOT_CONFIGURED,
  liveFlightsSchema,
  liveQuerySchema,
  type LiveQuery,
} from '@spotting/core/wire/live';
import { sampleFlights } from '@spotting/data/sampleFlights';
import { HttpError, invalidField } from '../http/httpError';
import type { Routes } from '../http/routes';
import { repeatJob } from '../jobs/repeatJob';
import { requireAirport } from '../reference/requireAirport';
import { dropExpiredBoards, sharedBoard } from './sharedBoard';

const MAX_SPAN_HOURS = 24;
const COVERED = `Live flights cover the past ${HOURS_BEHIND} hours and the next ${HOURS_AHEAD}.`;

/** A window that sticks out is trimmed and not refused, since a phone's clock may be wrong. */
function askedWindow(query: LiveQuery, now: Date): TimeWindow {
  const covered = liveWindowAt(now.getTime());
  const from = query.from ? Date.parse(query.from) : covered.from;
  const to = query.to ? Date.parse(query.to) : covered.to;
  if (from > covered.to) throw invalidField('from', COVERED);
  if (to < covered.from) throw invalidField('to', COVERED);
  if (to < from) throw invalidField('to', '"to" must not be before "from".');
  if (to - from > MAX_SPAN_HOURS * HOUR_MS) {
    const message = `"from" and "to" can be at most ${MAX_SPAN_HOURS} hours apart.`;
    throw invalidField(query.to ? 'to' : 'from', message);
  }
  return { from: Math.max(from, covered.from), to: Math.min(to, covered.to) };
}

export const liveRoutes: Routes = (app, context) => {
  const { db, settings, now } = context;
  // The source's terms limit how long its data is kept, also when nobody is asking.
  repeatJob(app, HOUR_MS, () => dropExpiredBoards(context));

  app.get(
    '/live',
    {
      config: { access: 'pro' },
      schema: { querystring: liveQuerySchema, response: { 200: liveFlightsSchema } },
    },
    async ({ account, query, log }) => {
      const airport = await requireAirport(db, 'icao', query.icao);
      const { from, to } = askedWindow(query, now());
      if (!settings.AERODATABOX_KEY) {
        if (settings.mode === 'local') return sampleFlights(airport, { from, to });
        throw new HttpError(503, LIVE_NOT_CONFIGURED, 'This server has no source of live flights.');
      }
      const flights = await sharedBoard(context, airport.icao, account.id, log);
      return flights.filter(({ time }) => Date.parse(time) >= from && Date.parse(time) <= to);
    },
  );
};
