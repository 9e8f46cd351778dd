import { describe, expect, it } from 'vitest';

import { fleetProgress, progressTotals } from '../progress';

const sightings = new Map([
  ['GEUOA', { spotted: 3, flown: 1 }],
  ['GEUOE', { spotted: 2, flown: 0 }],
  ['GXLEA', { spotted: 0, flown: 1 }],
  ['GXLEZ', { spotted: 1, flown: 0 }],
  ['N12345', { spotted: 1, flown: 0 }],
]);

describe('fleet progress', () => {
  it('counts each active aircraft once, overall and by type', () => {
    const { overall, byType } = fleetProgress(
      'A319 active G-EUOA G-EUOE G-EUOF;A388 active G-XLEA;A388 stored G-XLEZ;B744 stored G-CIVA',
      sightings,
    );
    expect(overall).toEqual({ spotted: 1, flown: 1, both: 1, unseen: 1 });
    expect(progressTotals(overall)).toEqual({
      size: 4,
      caught: 3,
      spotted: 2,
      flown: 2,
    });
    expect(Object.fromEntries(byType)).toEqual({
      A319: { spotted: 1, flown: 0, both: 1, unseen: 1 },
      A388: { spotted: 0, flown: 1, both: 0, unseen: 0 },
    });
  });
});
