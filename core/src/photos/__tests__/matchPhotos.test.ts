import { describe, expect, it } from 'vitest';
import { matchPhotos } from '../matchPhotos';
import { namedAircraft } from '../namedAircraft';
import type { Shot } from '../shots';

const entry = (registrationKey: string, time?: string) => ({
  id: `${registrationKey} ${time}`,
  registrationKey,
  observedAt: `2024-05-14T${time ?? '12:00'}:00+01:00`,
  dateOnly: !time,
  createdAt: '2024-05-14T20:00:00Z',
});
const DAY = [
  entry('GEUOA', '10:00'),
  entry('GXLEA', '10:07'),
  entry('EIDCL', '10:25'),
  entry('OYKBO', '11:10'),
];
const shot = (time?: string, more: Partial<Shot> = {}): Shot => ({
  takenAt: time && `2024-05-14T${time}`,
  names: [],
  ...more,
});
const entriesOf = (...given: Parameters<typeof matchPhotos>) =>
  matchPhotos(...given).placements.map(({ entryId }) => entryId?.split(' ')[0]);

describe('the camera’s clock', () => {
  it('is local time when the file has no zone, and never UTC', () => {
    const { clocks, placements } = matchPhotos(
      [shot('10:00:20')],
      [entry('A1', '10:00'), entry('B1', '11:00')],
    );
    expect(clocks).toMatchObject([{ shiftMinutes: 0, source: 'asSet' }]);
    expect(placements).toMatchObject([{ entryId: 'A1 10:00', isDoubtful: false }]);
  });

  it('follows the zone in the file, also on a day with no entries', () => {
    const shots = [shot('05:07:10', { zone: -240 })];
    expect(matchPhotos(shots, DAY).clocks).toMatchObject([{ shiftMinutes: 300, source: 'zone' }]);
    expect(entriesOf(shots, DAY)).toEqual(['GXLEA']);
    expect(matchPhotos(shots, [], { placeZone: 540 }).clocks[0]?.shiftMinutes).toBe(780);
  });

  it('is found from one photo that names its aircraft', () => {
    const shots = [shot('13:30:10', { names: ['G-XLEA'] }), shot('14:33:10')];
    expect(matchPhotos(shots, DAY).clocks).toMatchObject([{ shiftMinutes: -203, source: 'names' }]);
    expect(entriesOf(shots, DAY)).toEqual(['GXLEA', 'OYKBO']);
  });

  it('is found for each camera by the best fit, whatever its zone claims', () => {
    const wrong = ['11:07:05', '11:14:00', '11:32:10', '12:17:00'].map((time) =>
      shot(time, { camera: 'R7', zone: 60 }),
    );
    const shots = [...wrong, shot('10:25:30', { camera: 'iPhone', zone: 60 })];
    expect(matchPhotos(shots, DAY).clocks).toMatchObject([
      { camera: 'R7', shiftMinutes: -67, source: 'fit' },
      { camera: 'iPhone', shiftMinutes: 0 },
    ]);
    expect(entriesOf(shots, DAY)).toEqual(['GEUOA', 'GXLEA', 'EIDCL', 'OYKBO', 'EIDCL']);
  });

  it('is not bent to give a lone photo an entry, unless the user does it', () => {
    const shots = [shot('15:40:00')];
    expect(entriesOf(shots, DAY)).toEqual([undefined]);
    const chosenShifts = { [matchPhotos(shots, DAY).clocks[0]!.id]: -270 };
    expect(entriesOf(shots, DAY, { chosenShifts })).toEqual(['OYKBO']);
  });
});

describe('a photo', () => {
  const onTime = ['10:00:10', '10:25:10', '11:10:10'].map((time) => shot(time));

  it('goes by its name before its time, and takes its burst along', () => {
    const shots = [shot('10:07:00', { names: ['EI-DCL'] }), shot('10:07:01'), ...onTime];
    expect(entriesOf(shots, DAY).slice(0, 3)).toEqual(['EIDCL', 'EIDCL', 'GEUOA']);
  });

  it('that names an aircraft with no entry is put on no other', () => {
    expect(entriesOf([shot('10:07:00', { names: ['G-ZBKA'] }), ...onTime], DAY)[0]).toBeUndefined();
  });

  it('reaches an entry with no time, or has none itself, only by name', () => {
    const day = [entry('GEUOA')];
    expect(
      entriesOf([shot('12:00:00'), shot(), shot(undefined, { names: ['g-euoa'] })], day),
    ).toEqual([undefined, undefined, 'GEUOA']);
  });

  it('goes to the nearer of two sightings of its aircraft', () => {
    const day = [...DAY, entry('GEUOA', '15:00')];
    const [placed] = matchPhotos(
      [shot('14:58:00', { names: ['G-EUOA'] }), ...onTime],
      day,
    ).placements;
    expect(placed).toMatchObject({ entryId: 'GEUOA 15:00', isDoubtful: false });
  });

  it('is doubtful between two entries of one minute', () => {
    const day = [...DAY, entry('N801AC', '10:07')];
    expect(matchPhotos([shot('10:07:10'), ...onTime], day).placements[0]?.isDoubtful).toBe(true);
  });

  it('with no entry is grouped with the rest of its burst', () => {
    const shots = ['15:00:00', '15:00:01', '15:00:20', '15:04:00'].map((time) => shot(time));
    expect(matchPhotos(shots, []).placements.map(({ burst }) => burst)).toEqual([0, 0, 0, 3]);
  });
});

describe('registrations', () => {
  const known = {
    isLogged: (key: string) => ['GXLEA', 'N801AC', '4100', '1027', '2024', 'UNKNOWN'].includes(key),
    isAircraft: (key: string) => ['DELTA', 'EIDCL'].includes(key),
  };

  it.each([
    ['g-xlea.jpg', ['G-XLEA']],
    ['G-XLEA_27L_2.jpg', ['G-XLEA']],
    ['1716000000000-G-XLEA.jpg', ['G-XLEA']],
    ['IMG_0042 gxlea (2).JPG', ['GXLEA']],
    ['g_xlea.heic', ['G-XLEA']],
    ['G\u2011XLEA.jpg', ['G\u2010XLEA']],
    ['10+27 Wittmund.jpg', ['10+27']],
    ['n801ac and ei-dcl.jpg', ['N801AC', 'EI-DCL']],
    ['G-ZBKA.jpg', ['G-ZBKA']],
    ['ba-a380-2024-05-14.jpg', []],
    ['DSC_4100.JPG', []],
    ['_DSC4100.JPG', []],
    ['IMG_7740.HEIC', []],
    ['Delta unknown.jpg', []],
    ['G-XLEAB.jpg', []],
  ])('in %s are %j', (name, expected) => {
    expect(namedAircraft(name, [], known)).toEqual(expected);
  });

  it('come from a caption or keywords when the name has none', () => {
    const texts = ['OLYMPUS DIGITAL CAMERA', 'Heathrow, A380, G-XLEA'];
    expect(namedAircraft('P5140001.JPG', texts, known)).toEqual(['G-XLEA']);
    expect(namedAircraft('N801AC.jpg', texts, known)).toEqual(['N801AC']);
  });
});
