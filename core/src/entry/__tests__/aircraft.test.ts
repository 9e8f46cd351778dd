import { expect, test } from 'vitest';
import { LogbookTally } from '../../tally/logbookTally';
import { aircraftKeyOf, airframeKeyOf, isToFinish } from '../aircraft';
import { registrationKey, registrationProblem } from '../registration';

const seen = (raw: string, more = {}): any => ({
  kind: 'spotted',
  registrationKey: registrationKey(raw),
  aircraftTypeCode: 'F16',
  airportIcao: 'EGVA',
  observedAt: '2024-07-20T12:00:00+01:00',
  ...more,
});

test('a plus between two groups is a separator, and nowhere else', () => {
  expect(['10+27', 'BB+237', 'bb + 237', 'GM+AI'].map(registrationKey)).toEqual([
    '1027',
    'BB237',
    'BB237',
    'GMAI',
  ]);
  for (const raw of ['+237', 'BB+', 'BB++237']) expect(registrationProblem(raw)).toBeDefined();
});

test('a serial belongs to its service, and a registration to nobody', () => {
  const key = (raw: string, more: object) => aircraftKeyOf(seen(raw, more));
  expect(key('205', { airlineId: 'IAF' })).not.toBe(key('205', { airlineId: 'IRL' }));
  expect(key('205', { operatorName: 'Irish Air Corps' })).toBe(
    key('205', { operatorName: 'irish air-corps', aircraftTypeCode: 'ZZZZ' }),
  );
  expect(key('205', {})).not.toBe(key('205', { aircraftTypeCode: 'C130' }));
  for (const raw of ['G-EUPD', 'N205', 'ZZ336', '168853']) {
    expect(key(raw, { airlineId: 'BAW' })).toBe(key(raw, { airlineId: 'EZY' }));
  }
});

test('an unidentified aircraft is an entry to finish, and no aircraft', () => {
  const unknown = seen('unknown', { constructionNumber: '12' });
  const tally = new LogbookTally([unknown, seen('G-EUOA')]);
  expect([tally.entryCount, tally.registrations.size]).toEqual([2, 1]);
  expect([aircraftKeyOf(unknown), airframeKeyOf(unknown)]).toEqual([undefined, undefined]);
  const entries = [unknown, seen('G-EUOA', { aircraftTypeCode: 'ZZZZ' }), seen('G-EUOA')];
  expect(entries.map(isToFinish)).toEqual([true, true, false]);
});

test('an airframe is a known type and a construction number, however it is written', () => {
  const key = (constructionNumber: string, aircraftTypeCode = 'A320') =>
    airframeKeyOf(seen('G-EUOA', { constructionNumber, aircraftTypeCode }));
  expect(key('0513')).toBe(key(' 513'));
  expect(key('513')).not.toBe(key('513', 'A319'));
  expect([key('513', 'ZZZZ'), key('unknown')]).toEqual([undefined, undefined]);
});
