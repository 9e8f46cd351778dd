import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLogger } from '../logger';
import { readSettings } from '../settings';

test("a failed query is logged without its values, by a request's logger too", () => {
  const lines: string[] = [];
  const log = createLogger(readSettings({}), { write: (line) => void lines.push(line) });
  const error = new DrizzleQueryError('select $1', ['a secret'], new Error('Connection lost'));
  log.warn(error);
  log.child({}).error(error, 'Could not save');

  expect(lines.map((line) => JSON.parse(line).err.message)).toEqual([
    'Connection lost',
    'Connection lost',
  ]);
  expect(lines.join()).not.toContain('a secret');
});
