import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { entrySchema } from '@spotting/core/entry/entry';
import { afterAll, expect, it } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'read-logbook-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readLogbook(content: string, flags = '') {
  const file = join(folder, 'my log.csv');
  writeFileSync(file, content);
  const command = `npm run -s read-logbook -- "${file}" ${flags}`;
  const { status, stdout } = spawnSync(command, { shell: true, encoding: 'utf8' });
  return { status, ...JSON.parse(stdout) };
}

it('prints whole entries, and each unusable row with its line', () => {
  const file = 'Reg,Date,Airport\ng-euoa,01/02/2024,LHR\n,01/02/2024,LHR\n';
  const { status, entries, problems } = readLogbook(file, '--dates dayFirst');
  expect(status).toBe(0);
  expect(entrySchema.array().parse(entries)).toMatchObject([
    { registrationKey: 'GEUOA', observedAt: '2024-02-01T12:00:00+00:00' },
  ]);
  expect(problems).toEqual([{ line: 3, reason: 'The row has no registration.' }]);
});

it('reads a plain list with a date, an airport and a register', () => {
  const register = join(folder, 'register.csv');
  writeFileSync(register, 'Registration,Type\nG-QQQA,C152\n');
  const flags = `--date 2024-05-14 --airport AMS --register "${register}"`;
  const { entries, problems } = readLogbook('G-QQQA/B\nWhat a day!', flags);
  expect(entries).toMatchObject([
    { aircraftTypeCode: 'C152', airportIcao: 'EHAM', observedAt: '2024-05-14T12:00:00+02:00' },
    { registrationKey: 'GQQQB', aircraftTypeCode: 'ZZZZ' },
  ]);
  expect(problems).toMatchObject([{ line: 2 }]);
});

it('refuses a date that is not real', () => {
  expect(readLogbook('G-EUOA', '--date 2024-02-31')).toMatchObject({
    status: 1,
    problems: [{ reason: expect.stringMatching(/not a real date/) }],
  });
});

it('fails, still in JSON, for a file that it cannot read', () => {
  expect(readLogbook('PK\x03\x04')).toMatchObject({
    status: 1,
    entries: [],
    problems: [{ reason: expect.stringMatching(/Excel workbook/) }],
  });
});
