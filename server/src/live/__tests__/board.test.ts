import { starterFleet } from '@spotting/data/starterFleets';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listing, sourceTime, startFlightSource } from '../../../test/flightSource';
import { useTestServer } from '../../../test/useTestServer';
import { liveBoards } from '../tables';

const source = await startFlightSource();
afterAll(source.close);
const server = await useTestServer({ env: source.env });
const pro = await server.signUpPro();

beforeEach(async () => {
  source.reset();
  await server.db.delete(liveBoards);
});

const board = async (query = '') => (await pro.get(`/live?icao=EHAM${query}`)).body;
const numbers = (flights: any[]) => flights.map((flight) => flight.flightNumber);
const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('two calls cover 14 hours, and a flight in both is listed once', async () => {
  source.listings = [715, -115, 305, -130, 725].map((minutes) => listing('departures', minutes));
  expect(numbers(await board())).toEqual(['FR885', 'FR1305', 'FR1715']);
  expect(numbers(await board(`&from=${inHours(1)}&to=${inHours(6)}`))).toEqual(['FR1305']);
  expect(source.calls).toHaveLength(2);
});

test('a row has the airport’s time, the other airport and the codes that the editor needs', async () => {
  const late = sourceTime(Date.now() + 50 * 60_000);
  source.listings = [
    listing('arrivals', 10, {
      aircraft: { reg: 'EI-ZZZ', model: 'Boeing 737 MAX 8' },
      arrival: { scheduledTime: sourceTime(Date.now()), revisedTime: late },
    }),
  ];
  expect(await board()).toEqual([
    {
      direction: 'arrival',
      time: `${late.local.slice(0, 10)}T${late.local.slice(11, 16)}:00+02:00`,
      flightNumber: 'FR1010',
      airlineId: 'RYR',
      otherIcao: 'EIDW',
      typeCode: 'B38M',
      registration: 'EI-ZZZ',
      attribution: 'Flight data by AeroDataBox',
    },
  ]);
});

test('a registration in a fleet list gives its airline, type and spelling', async () => {
  const listed = starterFleet('BAW')!.aircraft[0]!;
  const aircraft = { reg: listed.registrationKey, model: 'Boeing 777' };
  source.listings = [listing('departures', 10, { aircraft })];
  expect(await board()).toMatchObject([
    {
      airlineId: 'BAW',
      typeCode: listed.aircraftTypeCode,
      registration: listed.registrationDisplay,
    },
  ]);
});

test('code-shares, cancellations and unreadable rows are dropped, and sparse rows are kept', async () => {
  source.listings = [
    listing('departures', 1, { codeshareStatus: 'IsCodeshared' }),
    listing('departures', 2, { status: 'Canceled' }),
    listing('departures', 3, { number: null }),
    listing('departures', 4, { departure: { scheduledTime: { local: 'soon' } } }),
    { ...listing('departures', 5), row: null },
    listing('departures', 6, {
      number: 'KL  12',
      codeshareStatus: 'Unknown',
      airline: null,
      aircraft: null,
      arrival: { airport: { name: 'Unknown' } },
    }),
    listing('departures', 7, {
      number: 'N12345',
      airline: { name: 'Fence Flyers', icao: '000' },
      aircraft: { reg: '?', model: 7 },
      arrival: { airport: { name: 'Farm strip' } },
    }),
  ];
  const always = { direction: 'departure', time: expect.any(String) };
  expect((await board()).map((flight: any) => ({ ...flight, attribution: undefined }))).toEqual([
    { ...always, flightNumber: 'KL12', airlineId: 'KLM' },
    { ...always, flightNumber: 'N12345', airlineName: 'Fence Flyers', otherName: 'Farm strip' },
  ]);
});

test.each([{ status: 204 }, { status: 200, body: '{"departures":null}' }])(
  '%j is an empty board',
  async (reply) => {
    source.failure = reply;
    expect(await pro.get('/live?icao=EHAM')).toMatchObject({ status: 200, body: [] });
  },
);

test.each([
  { status: 429 },
  { status: 401, body: '{"message":"Bad key"}' },
  { status: 403, type: 'text/html', body: '<h1>Blocked</h1>' },
  { status: 200, type: 'text/html', body: '<h1>Maintenance</h1>' },
  { status: 503 },
  { status: 500, body: '{"message":"Internal error"}' },
  { status: 302 },
  { status: 0 },
])('%j is “unavailable”, and is not asked again for a minute', async (failure) => {
  source.failure = failure;
  const unavailable = {
    status: 503,
    body: { code: 'live_unavailable', message: 'Live data unavailable, try again shortly' },
  };
  expect(await pro.get('/live?icao=EHAM')).toMatchObject(unavailable);
  source.failure = undefined;
  expect(await pro.get('/live?icao=EHAM')).toMatchObject(unavailable);
  expect(source.calls).toHaveLength(1);

  server.advanceClock(61_000);
  expect(await board()).toEqual([]);
});

test('an airport that is withheld by law is left alone for a day', async () => {
  source.failure = { status: 451 };
  await board();
  server.advanceClock(3_600_000);
  expect(await board()).toMatchObject({ code: 'live_unavailable' });
  expect(source.calls).toHaveLength(1);
});

test.each([
  ['', 'icao'],
  ['icao=ZZZZ', 'icao'],
  ['icao=../EHAM', 'icao'],
  ['icao=EHAM&from=yesterday', 'from'],
  [`icao=EHAM&from=${inHours(3)}&to=${inHours(2)}`, 'to'],
  [`icao=EHAM&from=${inHours(0)}&to=${inHours(25)}`, 'to'],
  [`icao=EHAM&from=${inHours(-50)}&to=${inHours(-40)}`, 'to'],
  [`icao=EHAM&from=${inHours(40)}&to=${inHours(50)}`, 'from'],
])('bad query %# names its field and costs no call', async (query, field) => {
  expect(await pro.get(`/live?${query}`)).toMatchObject({ status: 400, body: { field } });
  expect(source.calls).toEqual([]);
});

test('it is for Pro accounts only', async () => {
  expect((await server.get('/live?icao=EHAM')).status).toBe(401);
  expect((await (await server.signUp()).get('/live?icao=EHAM')).status).toBe(403);
});
