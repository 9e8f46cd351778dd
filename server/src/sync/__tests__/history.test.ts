import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { backUpAccount } from '../../../test/rollback';
import { sampleEntry } from '../../../test/sampleEntries';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { RUNS_KEPT } from '../history';
import { syncHistory } from '../tables';

const server = await useTestServer();

const rowsOf = (user: TestUser) => server.db.$count(syncHistory, eq(syncHistory.userId, user.id));
const isLost = async (user: TestUser, mark: string) =>
  (await user.get(`/sync?mark=${mark}`)).body.reset === true;

async function write(user: TestUser, times: number) {
  const marks: string[] = [];
  while (marks.length < times) {
    marks.push((await user.post('/sync', { entries: [sampleEntry()] })).body.mark);
  }
  return marks;
}

it('keeps a run of writes in one row, and knows just which of them a restore lost', async () => {
  const user = await server.signUpPro();
  const kept = await write(user, 10);
  const restore = await backUpAccount(server, user.id);
  const lost = await write(user, 10);
  // The run may have been ended once by its age.
  expect(await rowsOf(user)).toBeLessThanOrEqual(2);

  await restore();
  const later = await write(user, 15);
  for (const mark of [...kept, ...later]) expect(await isLost(user, mark)).toBe(false);
  for (const mark of lost) expect(await isLost(user, mark)).toBe(true);
});

it('drops the oldest runs, and has a phone from before them start over', async () => {
  const user = await server.signUpPro();
  const runs = RUNS_KEPT + 50;
  await server.db.execute(sql`
    insert into sync_history select ${user.id}, n, 'run' || n from generate_series(1, ${runs}::int) n`);
  await server.db.execute(
    sql`insert into sync_heads values (${user.id}, ${runs}, ${`run${runs}`})`,
  );
  await write(user, 1);

  expect(await rowsOf(user)).toBe(RUNS_KEPT);
  expect(await isLost(user, '51.run51')).toBe(true);
  expect(await isLost(user, '52.run52')).toBe(false);
});
