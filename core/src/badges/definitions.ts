import type { BadgeCategory, BadgeDef } from '../wire/badges';
import type { Metric } from './metrics';

const ladder = (category: BadgeCategory, metric: Metric, titles: Record<number, string>) =>
  Object.entries(titles).map(([threshold, title]): BadgeDef => ({
    id: `${metric}-${threshold}`,
    category,
    metric,
    threshold: Number(threshold),
    title,
  }));

/**
 * The server seeds its table from this list, and a phone uses it until it has heard from the server.
 * Ten spotted entries on one day at one airport must reach "10 aircraft" and nothing else.
 */
export const BADGE_DEFINITIONS: readonly BadgeDef[] = [
  ...ladder('logging', 'entries', {
    10: '10 aircraft',
    25: '25 aircraft',
    50: '50 aircraft',
    100: '100 aircraft',
    250: '250 aircraft',
    500: '500 aircraft',
    1000: '1,000 aircraft',
    2500: '2,500 aircraft',
    5000: '5,000 aircraft',
    10000: '10,000 aircraft',
  }),
  ...ladder('logging', 'busiestDay', { 30: 'Rush hour', 100: 'Dawn to dusk' }),

  ...ladder('fleets', 'fleetAircraft', {
    25: 'Tail collector',
    100: 'Full apron',
    500: 'Fleet watcher',
    2000: 'Living register',
  }),
  ...ladder('fleets', 'fleetPercent', {
    25: 'Quarter of a fleet',
    50: 'Half a fleet',
    75: 'Final approach',
    100: 'Whole fleet',
  }),
  ...ladder('fleets', 'completeTypes', { 1: 'Full set', 5: 'Five full sets', 20: 'Completist' }),

  ...ladder('airlines', 'airlines', {
    15: '15 airlines',
    25: '25 airlines',
    50: '50 airlines',
    100: '100 airlines',
    200: '200 airlines',
  }),
  ...ladder('airlines', 'oneAirline', { 25: 'Regular', 100: 'Loyalist', 500: 'Honorary crew' }),
  ...ladder('airlines', 'airlineCountries', { 15: 'Flag collector', 40: 'Parade of nations' }),

  ...ladder('types', 'types', {
    15: '15 types',
    25: '25 types',
    50: '50 types',
    100: '100 types',
    200: '200 types',
  }),
  ...ladder('types', 'manufacturers', { 12: 'Factory tour', 25: 'Air show' }),
  ...ladder('types', 'oneType', { 50: 'Type rated', 250: 'Type expert' }),
  ...ladder('types', 'giants', { 25: 'Heavy metal' }),

  ...ladder('streaks', 'bestStreak', {
    3: '3-day streak',
    7: '7-day streak',
    14: '14-day streak',
    30: '30-day streak',
    100: '100-day streak',
    365: '365-day streak',
  }),
  ...ladder('streaks', 'days', { 10: 'At the fence', 50: 'Familiar face', 250: 'All weathers' }),

  ...ladder('explorer', 'airports', {
    3: '3 airports',
    10: '10 airports',
    25: '25 airports',
    50: '50 airports',
  }),
  ...ladder('explorer', 'countries', {
    2: 'Across the border',
    5: 'Passport stamps',
    10: 'Long haul',
    25: 'Globetrotter',
  }),
  ...ladder('explorer', 'flights', { 25: 'Window seat', 100: 'Frequent flyer' }),
];
