import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { backUpAccount } from '../../../test/rollback';
import { edited, sampleEntry } from '../../../test/sampleEntries';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();

const push = async (user: TestUser, entries: unknown[], position = {}) =>
  (await user.post('/sync', { entries, ...position })).body;
const pull = async (user: TestUser, query: Record<string, string> = {}) =>
  (await user.get(`/sync?${new URLSearchParams(query)}`)).body;
const statuses = (reply: any) => reply.results.map((result: any) => result.status);

describe('pushing and pulling', () => {
  it('gives back what was pushed, with a key of its own making', async () => {
    const user = await server.signUpPro();
    const entry = sampleEntry({ notes: 'a\u0000b \ud83d "x"\n\\', dateOnly: true });
    await push(user, [{ ...entry, registrationKey: 'WRONG', flightNumber: null, userId: 'x' }]);
    expect((await pull(user)).entries).toEqual([{ ...entry, registrationKey: 'GEUOA' }]);
  });

  it('pages through every entry once', async () => {
    const user = await server.signUpPro();
    const entries = Array.from({ length: 2500 }, () => sampleEntry());
    await push(user, entries);
    const pages = [await pull(user, { limit: '1000' })];
    while (pages.at(-1).hasMore) {
      pages.push(await pull(user, { limit: '1000', since: pages.at(-1).cursor }));
    }
    expect(pages.map((page) => page.remaining)).toEqual([1500, 500, 0]);
    expect(pages.flatMap((page) => page.entries.map((one: any) => one.id))).toEqual(
      entries.map((entry) => entry.id),
    );
    expect((await pull(user, { since: pages.at(-1).cursor })).entries).toEqual([]);
  });

  it('refuses a bad entry alone, with its reason', async () => {
    const user = await server.signUpPro();
    const bad = [
      sampleEntry({ registrationRaw: 'G' }),
      sampleEntry({ observedAt: '2999-01-01T00:00:00Z' }),
      sampleEntry({ id: 'nonsense' }),
      sampleEntry({ photoIds: Array(3_000_000).fill(0) }),
      null,
    ];
    const reply = await push(user, [sampleEntry(), ...bad, sampleEntry()]);
    expect(statuses(reply)).toEqual(['stored', ...bad.map(() => 'refused'), 'stored']);
    expect(reply.results[1].reason).toMatch(/at least 2.*registrationRaw/);
    expect(reply.results[2].reason).toMatch(/48 hours/);
    expect(reply.results[4].reason).toMatch(/at most 1000 ids/);
    expect((await pull(user)).entries).toHaveLength(2);
  });

  it('takes a repeat, and one id twice in a batch', async () => {
    const user = await server.signUpPro();
    const entry = sampleEntry();
    const batch = [edited(entry, { notes: 'later' }), entry];
    const first = await push(user, batch);
    const repeat = await push(user, batch);
    expect([statuses(first), statuses(repeat)]).toEqual(Array(2).fill(['stored', 'superseded']));
    expect(repeat.mark).toBe(first.mark);
    expect((await pull(user)).entries).toMatchObject([{ notes: 'later' }]);
  });

  it('moves the cursor with a push only when nothing else was written', async () => {
    const user = await server.signUpPro();
    const { cursor } = await push(user, [sampleEntry()]);
    const own = await push(user, [sampleEntry()], { since: cursor });
    expect((await pull(user, { since: own.cursor })).entries).toEqual([]);
    expect((await push(user, [sampleEntry()], { since: cursor })).cursor).toBeUndefined();
  });
});

describe('conflicts', () => {
  it('keeps the later edit, the photos of both, and returns the other version', async () => {
    const user = await server.signUpPro();
    const [kept, dropped, added] = [randomUUID(), randomUUID(), randomUUID()];
    const entry = sampleEntry({ photoIds: [kept, dropped] });
    await push(user, [entry]);
    const later = edited(entry, { notes: 'A', photoIds: [kept], removedPhotoIds: [dropped] }, 9);
    expect((await push(user, [later])).results[0].conflict).toBeUndefined();

    const earlier = edited(entry, { notes: 'B', photoIds: [added, kept, dropped] });
    const merged = { notes: 'A', photoIds: [kept, added] };
    expect((await push(user, [earlier])).results).toMatchObject([
      { status: 'superseded', entry: merged, conflict: { notes: 'A' } },
    ]);
    expect((await pull(user)).entries).toMatchObject([merged]);
  });

  it('settles equal stamps the same way in either order, and keeps tombstones', async () => {
    const entry = sampleEntry();
    const rivals = [edited(entry, { notes: 'z' }), edited(entry, { deletedAt: entry.updatedAt })];
    for (const order of [rivals, rivals.toReversed()]) {
      const user = await server.signUpPro();
      for (const version of [entry, ...order]) await push(user, [version]);
      expect((await pull(user)).entries).toMatchObject([{ deletedAt: entry.updatedAt }]);
    }
  });
});

describe('a server that went back in time', () => {
  it('answers reset to a lost cursor or mark, even once its counter has passed them', async () => {
    const user = await server.signUpPro();
    const before = await push(user, [sampleEntry()]);
    const restore = await backUpAccount(server, user.id);
    const lost = await push(user, [sampleEntry()], { since: before.cursor });
    await restore();
    await push(user, [sampleEntry()]);
    await push(user, [sampleEntry()]);

    expect(await pull(user, { since: lost.cursor })).toMatchObject({ reset: true });
    expect(await pull(user, { since: before.cursor, mark: lost.mark })).toMatchObject({
      reset: true,
    });
    const reply = await push(user, [sampleEntry()], { since: before.cursor, mark: lost.mark });
    expect([reply.reset, reply.cursor]).toEqual([true, undefined]);
    expect((await pull(user, { since: before.cursor, mark: before.mark })).reset).toBeUndefined();
  });
});

describe('access and limits', () => {
  it('keeps accounts apart, even under one entry id', async () => {
    const [owner, other] = [await server.signUpPro(), await server.signUpPro()];
    const entry = sampleEntry({ notes: 'mine' });
    const { cursor } = await push(owner, [entry]);
    expect(await pull(other, { since: cursor })).toMatchObject({ entries: [], reset: true });
    const { results } = await push(other, [edited(entry, { notes: 'theirs' })]);
    expect(results).toEqual([{ id: entry.id, status: 'stored' }]);
    expect((await pull(owner)).entries).toMatchObject([{ notes: 'mine' }]);
  });

  it('leaves no row of a deleted account in any table, even with pushes under way', async () => {
    const user = await server.signUpPro();
    await push(user, [sampleEntry()]);
    await user.get('/leaderboard');
    const pushes = () => [1, 2, 3].map(() => user.post('/sync', { entries: [sampleEntry()] }));
    const replies = await Promise.all([...pushes(), user.delete('/me'), ...pushes()]);
    expect(replies.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);

    const tables = await server.db.execute<{ name: string }>(
      sql`select table_name as name from information_schema.columns where column_name = 'user_id'`,
    );
    expect(tables.rows).toContainEqual({ name: 'entries' });
    for (const { name } of tables.rows) {
      const left = sql`select from ${sql.identifier(name)} where user_id = ${user.id}`;
      expect((await server.db.execute(left)).rows, name).toEqual([]);
    }
  });

  it('describes a pushed entry in the OpenAPI document', async () => {
    const { requestBody } = (await server.get('/openapi.json')).body.paths['/sync'].post;
    const { items } = requestBody.content['application/json'].schema.properties.entries;
    expect(items.required).toContain('registrationRaw');
  });

  it('lets a free account download but not upload', async () => {
    const user = await server.signUp();
    expect((await user.post('/sync', { entries: [] })).status).toBe(403);
    expect((await user.get('/sync')).status).toBe(200);
    expect((await server.get('/sync')).status).toBe(401);
  });

  it('refuses too many entries, a wrong shape and a compressed bomb', async () => {
    const user = await server.signUpPro();
    expect((await user.post('/sync', { entries: Array(10_001).fill({}) })).status).toBe(400);
    expect((await user.post('/sync', { entries: 'all' })).body.field).toBe('entries');
    const bomb = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/json',
        'content-encoding': 'gzip',
      },
      body: gzipSync(Buffer.alloc(200 * 1024 * 1024, ' ')),
    });
    expect(bomb.status).toBe(413);
  });
});
