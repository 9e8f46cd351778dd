import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Entry } from '../../entry/entry';
import { createEntry, nextVersion } from '../edit';
import { mergeEntries } from '../merge';
import { lostEditsAmong } from '../lostEdits';

const fields = {
  kind: 'spotted',
  registrationRaw: 'g-euoa',
  aircraftTypeCode: 'A319',
  airportIcao: 'EGLL',
  observedAt: '2024-07-15T12:00:00+01:00',
} as const;
let idsMade = 0;
const at = (now: number) => ({ now: () => now, newId: () => `id-${++idsMade}` });
const original = createEntry({ id: 'entry', fields }, at(1000));
const withNotes = (entry: Entry, notes: string, now: number) =>
  nextVersion(entry, { fields: { ...fields, notes } }, at(now));

const photos = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd'));
const version = fc
  .record({
    notes: fc.constantFrom('x', 'y'),
    updatedAt: fc.constantFrom('2024-01-01T00:00:00.000Z', '2024-01-01T00:00:00.001Z'),
    deletedAt: fc.constantFrom(undefined, '2024-01-01T00:00:00.000Z'),
    photoIds: photos,
    removedPhotoIds: photos,
  })
  .map((change): Entry => ({ ...original, ...change }));

const outcome = ({ notes, updatedAt, deletedAt, photoIds }: Entry) => ({
  notes,
  updatedAt,
  deletedAt,
  photoIds: photoIds.toSorted(),
});

test('versions merge to the same entry in any order, however often they are repeated', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      const expected = outcome([a, b, c].reduce(mergeEntries));
      expect(outcome([c, a, b].reduce(mergeEntries))).toEqual(expected);
      expect(outcome([b, c, b, a, c].reduce(mergeEntries))).toEqual(expected);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('stamps are compared as instants, not as text', () => {
  const earlier = { ...original, notes: 'earlier', updatedAt: '2024-01-01T12:00:00+09:00' };
  const later = { ...original, notes: 'later', updatedAt: '2024-01-01T04:00:00Z' };
  expect(mergeEntries(later, earlier).notes).toBe('later');
});

test("the winner's photos come first, and a merge may leave more than six", () => {
  const loser = { ...original, photoIds: ['1', '2', '3', '4'] };
  const winner = { ...withNotes(original, 'x', 2000), photoIds: ['7', '6', '5'] };
  expect(mergeEntries(loser, winner).photoIds).toEqual(['7', '6', '5', '1', '2', '3', '4']);
});

test('an edit is stamped after the version that it replaces, even on a slow clock', () => {
  expect(Date.parse(withNotes(original, 'x', 5).updatedAt)).toBe(1001);
});

test('only an edit that the winner never saw counts as lost, and only its last step', () => {
  const shared = withNotes(original, 'shared', 2000);
  const firstStep = withNotes(shared, 'step 1', 3000);
  const lastStep = withNotes(firstStep, 'step 2', 4000);
  const photosOnly = nextVersion(shared, {}, at(4500));
  const winner = withNotes(shared, 'winner', 5000);
  const versions = [original, shared, firstStep, lastStep, lastStep, photosOnly, winner];
  expect(lostEditsAmong(versions, winner)).toEqual([lastStep]);
});
