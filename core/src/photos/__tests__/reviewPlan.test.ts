import { expect, it } from 'vitest';
import { idSchema } from '../../entry/entry';
import { photoIdFor, printOf } from '../photoId';
import { planReview } from '../reviewPlan';

const entry = (id: string, held = 0) => ({
  id,
  observedAt: '2024-05-14T10:00:00+01:00',
  photoIds: Array(held).fill(''),
});
const photos = (count: number) =>
  Array.from({ length: count }, (_, at) => ({
    entryId: 'a',
    burst: 0,
    print: `${at}`,
    isHeld: false,
    isDoubtful: at === 0,
    time: `2024-05-14T10:00:0${at}`,
  }));

it('fills only the places that an entry has left, doubtful photos last', () => {
  expect(planReview(photos(8), {}, [entry('a')])[0]?.chosen).toEqual([1, 2, 3, 4, 5, 6]);
  expect(planReview(photos(8), {}, [entry('a', 4)])[0]?.chosen).toEqual([1, 2]);
  expect(planReview(photos(8), {}, [entry('a', 7)])[0]?.chosen).toEqual([]);
});

it('swaps, moves and leaves out as the user says', () => {
  const corrections = { 0: { entryId: 'b', rank: 1 }, 2: { isLeftOut: true }, 8: { rank: 2 } };
  expect(planReview(photos(9), corrections, [entry('a'), entry('b')])).toMatchObject([
    { chosen: [1, 3, 4, 5, 6, 8] },
    { chosen: [0], doubtful: [] },
  ]);
});

it('plans nothing twice, and frees the photos of an entry that has gone', () => {
  const [first, second] = photos(2) as [any, any];
  const given = [first, { ...first }, { ...second, isHeld: true }];
  expect(planReview(given, {}, [entry('a')])[0]?.chosen).toEqual([0]);
  expect(planReview([first], {}, [])).toMatchObject([{ photos: [0], chosen: [] }]);
});

it('gives a picture the same id on every phone, and a fresh one after its removal', () => {
  const [print, entryId] = ['3fa9c1d2e4b7', 'cdce1c4f-947b-4b9d-9ac3-e5a7ff905101'];
  const first = photoIdFor(print, entryId);
  const second = photoIdFor(print, entryId, [first]);
  expect(first).toBe('3fa9c1d2-e4b7-8000-8cdc-e5a7ff905101');
  expect(idSchema.parse(second)).not.toBe(first);
  expect([first, second, entryId].map(printOf)).toEqual([print, print, 'e5a7ff905101']);
});
