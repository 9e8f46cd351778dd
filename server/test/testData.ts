import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { openEmbedded } from '../src/db/openEmbedded';
import { applySeeds } from '../src/db/seeding';
import { SEEDS } from '../src/features';
import { MIGRATIONS_DIR } from '../src/paths';

const CACHE = fileURLToPath(new URL('../../node_modules/.cache/test-database', import.meta.url));

export const removeFolder = (path: string) => rm(path, { recursive: true, force: true });

/** A migrated and seeded PGlite folder, made once: copying it is far quicker than making it. */
async function preparedDataDir(): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const inputs = JSON.stringify([
    migrations,
    SEEDS.map((seed) => [seed.content(), `${seed.write}`]),
  ]);
  const prepared = join(CACHE, createHash('sha1').update(inputs).digest('hex'));
  if (existsSync(prepared)) return prepared;

  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${prepared}-`);
  await (await openEmbedded(draft, (db) => applySeeds(db, SEEDS))).close();
  // Another test file may have finished its own copy first.
  await rename(draft, prepared).catch(() => removeFolder(draft));
  return prepared;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export type Env = Record<string, string | undefined>;

export interface TestData {
  /** The settings that point a server at this data, on a free loopback port. */
  env: Env & { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

/** A new DATA_DIR, with PGlite in it or, given a PostgreSQL address, a new database there. */
export async function createTestData(
  postgresUrl = process.env.TEST_DATABASE_URL,
): Promise<TestData> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'spotting-test-'));
  const env = { DATA_DIR, HOST: '127.0.0.1', PORT: '0', TOKEN_SECRET: randomUUID() };
  if (!postgresUrl) {
    await cp(await preparedDataDir(), DATA_DIR, { recursive: true });
    return { env, remove: () => removeFolder(DATA_DIR) };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    env: { ...env, DATABASE_URL: new URL(`/${name}`, postgresUrl).href },
    async remove() {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}
