import { createTypeResolver } from '@spotting/core/reference/resolve/typeResolver';
import { catalog } from '@spotting/data/catalog';
import { nameOtherTypesWith } from '../../../utils/referenceNames';
import { airportSearch, placeNameIn } from '../airportChoices';
import { operatorSearch } from '../operatorChoices';
import { aircraftTypeSearch } from '../typeChoices';
import { entry, NOW } from './fixtures';

const values = <Value>(choices: { value: Value }[]) => choices.map(({ value }) => value);

describe('airports', () => {
  it('start with what was saved last, even for an old date, then home and its neighbours', () => {
    const entries = [entry({ airportIcao: 'EGKK' }, NOW - 1), entry({ airportIcao: 'EGBB' }, NOW)];
    const listed = values(airportSearch(entries, 'EHAM')(''));
    expect(listed.slice(0, 3)).toEqual(['EGBB', 'EGKK', 'EHAM']);
    expect(listed.slice(3, 8)).toEqual(expect.arrayContaining(['EHRD', 'EHEH']));
    expect(listed[8]).toBe('EGLL');
  });

  it('find the last saved entry at the far end of a long logbook', () => {
    const entries = Array.from({ length: 2000 }, (_, at) => entry({}, NOW - 1 - ((at * 7) % 2000)));
    entries.push(entry({ airportIcao: 'EGBB' }, NOW));
    expect(values(airportSearch(entries)('')).slice(0, 2)).toEqual(['EGBB', 'EGLL']);
  });

  it.each([
    ['bali', 'WADD'],
    ['bombay', 'VABB'],
    ['Manchester, UK', 'EGCC'],
  ])('%s is %s', (query, icao) => expect(airportSearch([])(query)[0]?.value).toBe(icao));

  it('take a search for the name of an unlisted place, unless it was for the way out', () => {
    expect([' Mach Loop ', 'unlis', 'zzzz', ''].map(placeNameIn)).toEqual([
      'Mach Loop',
      undefined,
      undefined,
      undefined,
    ]);
  });
});

describe('types', () => {
  it.each([
    ['737-8AS', 'B738'],
    ['Airbus A320-214', 'A320'],
    ['A350-941', 'A359'],
    ['Airbus A300', 'A306'],
    ['Fairchild Dornier 228', 'D228'],
    ['C82T', 'C82T'],
    ['738', 'B738'],
    ['Supermarine Spitfire Mk IX', 'SPIT'],
  ])('%s is %s, as it is for the importer', (query, code) => {
    expect(aircraftTypeSearch([])(query)[0]?.value).toBe(code);
    expect(createTypeResolver(catalog)(query).codes).toEqual([code]);
  });

  it('take any designator of 2 to 4 characters, and remember it', () => {
    expect(values(aircraftTypeSearch([])('qx9'))).toEqual(['QX9']);
    expect(values(aircraftTypeSearch([])('qqqqq'))).toEqual([]);
    expect(aircraftTypeSearch([entry({ aircraftTypeCode: 'QX9' })])('')[0]?.value).toBe('QX9');
  });

  it("take a loaded register's name for a designator that the table lacks", () => {
    nameOtherTypesWith((code) => (code === 'QX7' ? 'Quixote Seven' : undefined));
    expect(aircraftTypeSearch([])('qx7')).toMatchObject([{ value: 'QX7', title: 'Quixote Seven' }]);
  });
});

describe('operators', () => {
  it.each([
    ['US Air Force', 'US Air Force'],
    ['usaf', 'US Air Force'],
    ['QantasLink', 'QantasLink'],
    ['Air Canada Express', 'Air Canada Express'],
    ['Air France Hop', 'Air France Hop'],
    ['Hainan', 'Hainan Airlines'],
    ['united', 'United Airlines'],
    ['united express', 'United Express'],
    ['usmc', 'US Marine Corps'],
    ['Wow', 'WOW air'],
    ['netj', 'NetJets'],
    ['BA', 'British Airways'],
  ])('%s finds %s first', (query, title) =>
    expect(operatorSearch([])(query)[0]?.title).toBe(title),
  );

  it('find nobody for "private", which leaves "No airline"', () => {
    expect(operatorSearch([])('private')).toEqual([]);
  });

  it('list an operator with several codes once', () => {
    const titles = operatorSearch([])('royal air force').map(({ title }) => title);
    expect(titles.filter((title) => title === 'Royal Air Force')).toHaveLength(1);
  });

  it('take any operator by name, and remember it', () => {
    const operatorName = 'Aéroclub de Quiberon';
    expect(values(operatorSearch([])(` ${operatorName} `))).toEqual([{ operatorName }]);
    const search = operatorSearch([entry({ airlineId: undefined, operatorName })]);
    expect(values(search('aeroclub de quiberon'))).toEqual([{ operatorName }]);
    expect(search('')[0]?.value).toEqual({ operatorName });
  });
});
