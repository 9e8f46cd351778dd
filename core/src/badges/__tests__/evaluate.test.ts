import { describe, expect, it } from 'vitest';
import type { Catalog } from '../../reference/catalog';
import { LogbookTally } from '../../tally/logbookTally';
import { BADGE_CATEGORIES } from '../../wire/badges';
import { BADGE_DEFINITIONS } from '../definitions';
import { badgesReached, fleetShares } from '../evaluate';
import { measurer } from '../metrics';

// Each listed code is its own country and maker: the most variety that a logbook could have.
const lookUp = (code: string) =>
  code === 'ZZZZ' ? undefined : { country: code, manufacturer: code };
const catalog = { airport: lookUp, airline: lookUp, aircraftType: lookUp } as unknown as Catalog;

const keys = (count: number) => Array.from({ length: count }, (_, n) => `GA${n}`);
const listOf = (count: number) => `A320 active ${keys(count).join(' ')}`;

function totalsOf(count: number, vary: (n: number) => object, packed: string[] = []) {
  const tally = new LogbookTally(
    keys(count).map((registrationKey, n): any => ({
      kind: 'spotted',
      registrationKey,
      airlineId: 'BAW',
      aircraftTypeCode: 'A388',
      airportIcao: 'EGLL',
      observedAt: '2024-07-15T12:00:00+01:00',
      ...vary(n),
    })),
  );
  const fleets = packed.map((list) => fleetShares({ packed: list }, tally.registrations));
  return { tally, fleets, catalog };
}

const titlesOf = (...given: Parameters<typeof totalsOf>) =>
  badgesReached(BADGE_DEFINITIONS, totalsOf(...given)).map(({ title }) => title);

it('has 62 distinct badges in the 6 categories', () => {
  const distinct = (field: 'id' | 'title' | 'category') => [
    ...new Set(BADGE_DEFINITIONS.map((badge) => badge[field])),
  ];
  expect(BADGE_DEFINITIONS).toHaveLength(62);
  expect(distinct('id')).toHaveLength(62);
  expect(distinct('title')).toHaveLength(62);
  expect(distinct('category')).toEqual(BADGE_CATEGORIES);
});

describe('ten spotted entries on one day at one airport', () => {
  it.each([
    ['of one airline and type', () => ({})],
    [
      'of ten airlines and types',
      (n: number) => ({ airlineId: `A${n}`, aircraftTypeCode: `T${n}` }),
    ],
    ['of one aircraft', () => ({ registrationKey: 'GA0' })],
  ])('%s earn "10 aircraft" alone, whatever fleet they are in', (_, vary) => {
    for (let size = 1; size <= 60; size++) {
      expect(titlesOf(9, vary, [listOf(size)])).toEqual([]);
      expect(titlesOf(10, vary, [listOf(size)])).toEqual(['10 aircraft']);
    }
  });
});

it('can award every badge', () => {
  const day = (n: number) => new Date(Date.UTC(2020, 0, 1 + n)).toISOString();
  const varied = (n: number) => ({
    kind: 'flown',
    airlineId: `A${n}`,
    aircraftTypeCode: `T${n}`,
    airportIcao: `P${n}`,
    observedAt: day(n),
  });
  const fleets = Array.from({ length: 20 }, () => listOf(100));
  expect(titlesOf(10_000, (n) => (n < 400 ? varied(n) : {}), fleets)).toHaveLength(62);
});

it('measures fleets by their active aircraft', () => {
  const fleet = `${listOf(12)};B738 active ${keys(50).slice(12).join(' ')};B744 stored GA60`;
  const valueOf = measurer(totalsOf(13, () => ({}), [fleet]));
  expect(['fleetAircraft', 'fleetPercent', 'completeTypes'].map(valueOf)).toEqual([13, 26, 1]);
});

it('counts no unlisted type or place, no deleted entry and no unknown metric', () => {
  const unlisted = { aircraftTypeCode: 'ZZZZ', airportIcao: 'ZZZZ' };
  const valueOf = measurer(totalsOf(3, (n) => (n === 0 ? { deletedAt: 'then' } : unlisted)));
  expect(valueOf('entries')).toBe(2);
  for (const metric of ['types', 'oneType', 'airports', 'countries', 'toString']) {
    expect(valueOf(metric)).toBe(0);
  }
});
