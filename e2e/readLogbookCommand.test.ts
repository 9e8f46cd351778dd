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

it('fails, still in JSON, for a file that it cannot read', () => {
  expect(readLogbook('PK\x03\x04')).toMatchObject({
    status: 1,
    entries: [],
    problems: [{ reason: expect.stringMatching(/Excel workbook/) }],
  });
});
