import type { Entry } from '@spotting/core/entry/entry';
import { checkDraft } from '../checkDraft';
import type { Choices, Draft } from '../draft';
import { operatorOf } from '../knownAircraft';
import { offeredAirline } from '../offers';
import { readDraft } from '../readDraft';
import { soleCompletion, suggestAircraft } from '../suggestions';
import { draft, entry, NOW, sources } from './fixtures';

beforeAll(() => jest.useFakeTimers({ now: NOW }));

const brief = (one: any) => `${operatorOf(one)} ${one.aircraftTypeCode ?? ''}`.trim();

/** What the form shows for some choices, given the user's entries. */
function form(chosen: Choices, entries: Entry[] = [], start?: Partial<Draft>) {
  const shown = draft(chosen, start);
  const { values, otherVersions, guesses } = readDraft(shown, sources(...entries), entries);
  return {
    filled: brief(values),
    others: otherVersions.map(brief),
    guesses: guesses.map((guess) => `${guess.like ?? 'last'}: ${brief(guess)}`),
    airlineOnOffer: offeredAirline(shown, values),
    saved: checkDraft(shown, sources(...entries), NOW).fields,
  };
}

describe('a flight number', () => {
  it.each([
    ['N4122D', 'N4122D', undefined, 'P28A'],
    ['N4122D', 'N55AB', 'PA34', 'PA34'],
    ['G72481', '10-72481', 'EC45', 'EC45'],
  ])('%s names no airline on %s', (flightNumber, registrationRaw, aircraftTypeCode, filled) => {
    const shown = form({ flightNumber, registrationRaw, aircraftTypeCode });
    expect(shown).toMatchObject({ filled, airlineOnOffer: undefined });
  });

  it('only offers its airline to an entry or an aircraft that was saved with none', () => {
    const original = entry({ airlineId: undefined });
    const flightNumber = 'KL1008';
    const none = { filled: 'A319', airlineOnOffer: 'KLM' };
    expect(form({ flightNumber }, [original], { original })).toMatchObject(none);
    expect(form({ flightNumber, registrationRaw: 'G-EUOA' }, [original])).toMatchObject({
      ...none,
      others: ['BAW A319'],
    });
  });
});

describe("the user's own entry", () => {
  const jumbo = entry({
    registrationRaw: 'D-ABYA',
    airlineId: 'DLH',
    aircraftTypeCode: 'B742',
    observedAt: '1978-06-03T12:00:00+01:00',
  });

  it('yields to the lists when it is old, except for a day of its own time', () => {
    const registrationRaw = 'D-ABYA';
    expect(form({ registrationRaw }, [jumbo])).toMatchObject({
      filled: 'DLH B748',
      others: ['DLH B742'],
    });
    expect(form({ registrationRaw, when: { date: '1979-01-01' } }, [jumbo]).filled).toBe(
      'DLH B742',
    );
  });

  it('outranks the lists while it is recent, with theirs on offer', () => {
    const lastMonth = entry({ registrationRaw: 'G-EUPD', observedAt: '2024-08-10T12:00:00+01:00' });
    const registrationRaw = 'G-EUPD';
    expect(form({ registrationRaw }, [lastMonth])).toMatchObject({
      filled: 'BAW A319',
      others: ['EZY A319'],
    });
    expect(form({ registrationRaw, airlineId: 'EZY' }, [lastMonth]).others).toEqual(['BAW A319']);
  });

  it('stands at any age when no list disagrees', () => {
    const club = { registrationRaw: 'OO-ABC', airlineId: undefined, operatorName: 'Club' };
    const old = entry({ ...jumbo, ...club, aircraftTypeCode: 'C172' });
    expect(form({ registrationRaw: 'OO-ABC' }, [old])).toMatchObject({
      filled: 'Club C172',
      others: [],
      saved: { constructionNumber: '17201' },
    });
    const retyped = form({ registrationRaw: 'OO-ABC', aircraftTypeCode: 'P28A' }, [old]);
    expect(retyped.saved?.constructionNumber).toBeUndefined();
  });

  it('that lacks a type is offered the one that the lists now have', () => {
    const original = entry({ airlineId: undefined, aircraftTypeCode: 'ZZZZ' });
    expect(form({}, [original], { original })).toMatchObject({
      filled: 'ZZZZ',
      others: ['BAW A319'],
    });
  });
});

describe('a serial', () => {
  it("of another air force takes nothing from the first one's", () => {
    const israeli = entry({ registrationRaw: '205', airlineId: 'IAF', aircraftTypeCode: 'F15' });
    expect(form({ registrationRaw: '205' }, [israeli]).filled).toBe('IAF F15');
    expect(form({ registrationRaw: '205', airlineId: 'IRL' }, [israeli]).filled).toBe('IRL');
  });

  it('that two air forces use fills nothing until one is chosen', () => {
    expect(form({ registrationRaw: '301' })).toMatchObject({
      filled: '',
      others: ['IAF F16', 'HAF MIR2'],
    });
    expect(form({ registrationRaw: '301', airlineId: 'HAF' }).filled).toBe('HAF MIR2');
  });
});

describe('an aircraft that nothing knows', () => {
  const hawk = entry(
    { registrationRaw: 'XX322', airlineId: 'RRR', aircraftTypeCode: 'HAWK' },
    NOW - 1,
  );

  it('is offered the last aircraft and its neighbours, and is filled with neither', () => {
    expect(form({ registrationRaw: 'PH-BXY' }, [hawk])).toMatchObject({
      filled: '',
      guesses: ['last: RRR HAWK', 'PH-BXW: KLM B738'],
      saved: { aircraftTypeCode: 'ZZZZ' },
    });
    expect(form({ registrationRaw: 'XX325' }, [entry(), hawk]).guesses).toEqual([
      'last: BAW A319',
      'XX322: RRR HAWK',
    ]);
    expect(form({ registrationRaw: 'PH-BXW' }, [hawk]).guesses).toEqual([]);
  });

  it('saves as unknown when it was only partly read, and keeps what was read', () => {
    expect(form({ registrationRaw: 'ph-bx?', notes: 'In haze' })).toMatchObject({
      guesses: ['PH-BXV: KLM B738'],
      saved: { registrationRaw: 'UNKNOWN', notes: 'Read as PH-BX?\nIn haze' },
    });
    expect(form({ registrationRaw: '?' }).saved).toMatchObject({ notes: undefined });
  });
});

describe('suggestions', () => {
  const own = (registrationRaw: string) => entry({ registrationRaw });
  const offered = (typed: string, ...entries: Entry[]) =>
    suggestAircraft(typed, sources(...entries)).map(({ registration }) => registration);

  it("put an exact match first, then the user's own, in the lists' spelling", () => {
    const expected = ['G-EU', 'G-EUUA', 'G-EUOA', 'G-EUPD'];
    expect(offered('GEU', own('g euua'), own('G-EU'))).toEqual(expected);
  });

  it("find the user's own aircraft by its end", () => {
    expect(offered('336', own('ZZ336'), own('ZZ3360'))).toEqual(['ZZ336']);
  });

  it('leave room for listed aircraft however many the user has seen', () => {
    const many = [...'ABCDEFGHIJ'].map((letter) => own(`G-EZA${letter}`));
    expect(offered('GE', ...many)).toHaveLength(6);
    expect(offered('GE', ...many)).toContain('G-EUOA');
  });

  it('see through a letter typed for a digit, or the reverse', () => {
    expect(['N5O4DN', 'GEU0A', 'NSO4DN'].map((typed) => offered(typed))).toEqual([
      ['N504DN'],
      ['G-EUOA'],
      ['N504DN'],
    ]);
  });

  it('take a question mark for any character', () => {
    expect(offered('PHBX?', own('PH-BXA'), own('PH-BCA'))).toEqual(['PH-BXA', 'PH-BXV', 'PH-BXW']);
  });

  it('complete only the end of a sole match', () => {
    const completed = ['BXW', 'BX', 'DAIM', 'GEU0A', '4122'].map((typed) =>
      soleCompletion(typed, sources()),
    );
    expect(completed).toEqual(['PH-BXW', undefined, undefined, undefined, undefined]);
  });
});
