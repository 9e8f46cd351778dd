import { fieldsOf } from '@spotting/core/entry/entry';
import { registrationKey } from '@spotting/core/entry/registration';
import { streaksOf } from '@spotting/core/tally/streaks';
import { checkDraft } from '../checkDraft';
import { hasChanges, type Choices, type Draft } from '../draft';
import { draft, entry, NOW, sources } from './fixtures';

const saved = (chosen: Choices, start?: Partial<Draft>, known = sources(), now = NOW) =>
  checkDraft(draft(chosen, start), known, now).fields!;
const identity = (...args: Parameters<typeof saved>) => {
  const { airlineId, operatorName, aircraftTypeCode } = saved(...args);
  return [airlineId ?? operatorName, aircraftTypeCode];
};
const euoa = { registrationRaw: 'G-EUOA' };

describe('the registration', () => {
  it.each(['g-euoa', 'G EUOA', 'G.EUOA', 'G–EUOA', 'ＧＥＵＯＡ'])('%s is G-EUOA', (typed) => {
    const fields = saved({ registrationRaw: `${typed} ` });
    expect(fields).toMatchObject({ registrationRaw: typed, aircraftTypeCode: 'A319' });
    expect(registrationKey(fields.registrationRaw)).toBe('GEUOA');
  });

  it.each(['10+27', '15-5822', 'ZZ336', '168853', '0123'])('%s is kept as typed', (typed) => {
    expect(saved({ registrationRaw: typed, aircraftTypeCode: 'ZZZZ' }).registrationRaw).toBe(typed);
  });

  it.each([
    ['', /Enter the registration/],
    ['G', /at least 2/],
    ['G-EU@A', /only the letters/],
    ['Г-ЕУОА', /only the letters/],
    ['ABCDEFGHIJK', /at most 10/],
  ])('"%s" is refused with the reason', (registrationRaw, reason) => {
    const { problems } = checkDraft(draft({ registrationRaw }), sources(), NOW);
    expect(problems?.registrationRaw).toMatch(reason);
  });
});

describe('airline and type', () => {
  it('follow the registration, and are never guessed for an unknown one', () => {
    expect(identity(euoa)).toEqual(['BAW', 'A319']);
    expect(identity({ registrationRaw: 'D-AIMA' })).toEqual(['DLH', 'A388']);
    expect(identity({ registrationRaw: 'G-EUOB' })).toEqual([undefined, 'ZZZZ']);
  });

  it('stay as the user chose them, "no airline" included', () => {
    expect(identity({ ...euoa, aircraftTypeCode: 'B738' })).toEqual(['BAW', 'B738']);
    expect(identity({ ...euoa, airlineId: 'KLM', flightNumber: 'LH1' })).toEqual(['KLM', 'A319']);
    expect(identity({ ...euoa, airlineId: '', operatorName: '' })).toEqual([undefined, 'A319']);
  });

  it("come from the user's last entry before the fleet list", () => {
    const after = (fields: object) => identity(euoa, {}, sources(entry(fields), entry()));
    expect(after({ airlineId: 'EZY', aircraftTypeCode: 'A320' })).toEqual(['EZY', 'A320']);
    expect(after({ airlineId: undefined, operatorName: 'RAF' })).toEqual(['RAF', 'A319']);
    expect(after({ airlineId: undefined, aircraftTypeCode: 'C172' })).toEqual([undefined, 'C172']);
    expect(after({ airlineId: undefined, aircraftTypeCode: 'ZZZZ' })).toEqual(['BAW', 'A319']);
  });

  it('take the airline from a flight number, but not from a codeshare', () => {
    const unlisted = { registrationRaw: 'G-ZZZA', aircraftTypeCode: 'B772' };
    expect(identity({ ...unlisted, flightNumber: 'ba 117' })).toEqual(['BAW', 'B772']);
    expect(identity({ ...euoa, flightNumber: 'AA6123' })).toEqual(['BAW', 'A319']);
  });

  it('hold to a prefill only for the aircraft that it names', () => {
    const prefill = { ...euoa, airlineId: 'KLM', aircraftTypeCode: 'B738' };
    expect(identity({}, { prefill })).toEqual(['KLM', 'B738']);
    expect(identity({ registrationRaw: 'D-AIMA' }, { prefill })).toEqual(['DLH', 'A388']);
    expect(identity({ registrationRaw: 'N1XY' }, { prefill })).toEqual([undefined, 'ZZZZ']);
    expect(identity({}, { prefill: euoa })).toEqual(['BAW', 'A319']);
  });

  it('use a prefill with no registration until the aircraft is known', () => {
    const prefill = { airlineId: 'BAW', aircraftTypeCode: 'A320' };
    expect(identity({ registrationRaw: 'G-TTZZ' }, { prefill })).toEqual(['BAW', 'A320']);
    expect(identity(euoa, { prefill })).toEqual(['BAW', 'A319']);
  });
});

describe('the place', () => {
  const route = { ...euoa, originIcao: 'LSZH', destIcao: 'EGKK' };

  it("of a flight is its origin, ahead of the one carried over but not of the user's", () => {
    expect(saved({ ...route, kind: 'flown' }).airportIcao).toBe('LSZH');
    expect(saved({ ...route, kind: 'flown', airportIcao: 'EGKK' }).airportIcao).toBe('EGKK');
  });

  it('has no route once the entry is spotted again', () => {
    const none = { airportIcao: 'EGLL', originIcao: undefined, destIcao: undefined };
    expect(saved({ ...route, kind: 'spotted' })).toMatchObject(none);
    expect(saved({ ...route, kind: 'spotted' }, { original: entry() })).toMatchObject(none);
  });
});

describe('the time', () => {
  const at = (airportIcao: string, when?: Choices['when'], now = NOW) =>
    saved({ ...euoa, airportIcao, when }, {}, sources(), now).observedAt;

  it('is the moment of saving, at the airport', () => {
    expect(at('KLAX')).toBe('2024-09-10T06:05:00-07:00');
    expect(at('NZAA')).toBe('2024-09-11T01:05:00+12:00');
  });

  it('tells the two 01:30s apart on the night that the clocks go back', () => {
    expect(at('EGLL', 'now', Date.parse('2024-10-27T00:30Z'))).toBe('2024-10-27T01:30:00+01:00');
    expect(at('EGLL', 'now', Date.parse('2024-10-27T01:30Z'))).toBe('2024-10-27T01:30:00+00:00');
  });

  it('makes a streak of 2 from Auckland on the 10th and then Honolulu on the 9th', () => {
    const times = [
      at('NZAA', { date: '2024-03-10', time: '10:00' }),
      at('PHNL', { date: '2024-03-09', time: '20:00' }),
    ];
    expect(times).toEqual(['2024-03-10T10:00:00+13:00', '2024-03-09T20:00:00-10:00']);
    const days = times.map((time) => time.slice(0, 10));
    expect(streaksOf(days, '2024-03-10').current).toBe(2);
  });

  it.each(['', '2024-02-30', '2024-09-14', '0202-09-08'])('refuses the date "%s"', (date) => {
    const { problems } = checkDraft(draft({ ...euoa, when: { date } }), sources(), NOW);
    expect(Object.keys(problems!)).toEqual(['observedAt']);
  });
});

describe('an edit', () => {
  // As an import or another client may have written it.
  const original = entry({
    registrationRaw: ' g euoa',
    airlineId: undefined,
    airportIcao: 'KLAX',
    originIcao: 'KSFO',
    flightNumber: 'ba1 ',
    notes: '',
    observedAt: '2024-09-08T23:30:41.500Z',
    dateOnly: false,
  });
  const edited = (chosen: Choices) => saved(chosen, { original });

  it('keeps all that it does not touch exactly', () => {
    expect(edited({})).toEqual(fieldsOf(original));
    const chosen = { registrationRaw: 'D-AIMA', kind: 'flown', originIcao: 'EGLL' } as const;
    expect(edited(chosen)).toEqual({ ...fieldsOf(original), ...chosen });
  });

  it('has no changes once they are put back', () => {
    const chosen = { airportIcao: 'KLAX', when: { date: '2024-09-08', time: '23:30' } };
    expect(edited(chosen).observedAt).toBe(original.observedAt);
    expect(hasChanges(draft(chosen, { original }))).toBe(false);
    expect(hasChanges(draft({ flightNumber: '' }, { original }))).toBe(true);
  });

  it("keeps the wall clock when the airport changes, with the new one's offset", () => {
    expect(edited({ airportIcao: 'RJTT' }).observedAt).toBe('2024-09-08T23:30:00+09:00');
  });

  it('can make the time unknown', () => {
    expect(edited({ when: { date: '2024-09-08' } })).toMatchObject({
      observedAt: '2024-09-08T12:00:00-07:00',
      dateOnly: true,
    });
  });
});
