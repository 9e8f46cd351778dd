import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import { displayNameKey } from '../../accounts/accountRows';
import { MIGRATIONS_DIR } from '../../paths';

const [first, second] = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

test('the rows of 0.1.0 are brought up to date', async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  const column = async (query: string) => (await db.query(query)).rows.flatMap(Object.values);
  await db.exec(first.sql.join(''));

  const names = ['ann', 'an\u200bn', 'b\u200do\u2060b\u{e0001}'];
  const ids = names.map(() => randomUUID());
  for (const [at, name] of names.entries()) {
    const row = [ids[at], name, new Date(at)];
    await db.query(
      'insert into users (id, display_name, display_name_key, created_at) values ($1, $2, $2, $3)',
      row,
    );
  }
  const deleted = sampleEntry({ deletedAt: '2024-07-16T00:00:00.000Z' });
  for (const entry of [deleted, sampleEntry({ notes: '"deletedAt":' })]) {
    const row = [ids[0], entry.id, JSON.stringify(entry)];
    await db.query('insert into entries (user_id, id, seq, json) values ($1, $2, 1, $3)', row);
  }
  await db.exec(`
    insert into standings (user_id, aircraft_count) values ('${ids[0]}', 5), ('${ids[1]}', 2);
    insert into counted_aircraft values ('${ids[0]}', 'UNKNOWN', 3), ('${ids[1]}', 'UNKNOWN', 0)`);

  await db.exec(second.sql.join(''));
  expect(await column('select id from binned_entries')).toEqual([deleted.id]);
  expect(await column('select aircraft_count from standings order by 1')).toEqual([2, 4]);
  expect(await column('select entries from counted_aircraft')).toEqual([]);
  expect(await column('select display_name_key from users order by created_at')).toEqual([
    'ann',
    names[1],
    displayNameKey(names[2]),
  ]);
});
