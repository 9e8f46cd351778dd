import { openRegister, type Register } from '@spotting/core/register/openRegister';
import type { PackedRegister } from '@spotting/core/register/packedRegister';
import { builtInRegisters } from '@spotting/data/builtInRegisters';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Database } from '../db/database';
import { readPackedRegister, readRegisterInfo } from './registerRows';

interface LoadedRegister {
  version: string;
  register: Register;
  json: string;
  gzipped: Buffer;
}

const opened = new WeakMap<
  Database,
  { version: string; opening: Promise<LoadedRegister | undefined> }
>();

async function open(db: Database): Promise<LoadedRegister | undefined> {
  const row = await readPackedRegister(db);
  return (
    row && {
      version: row.version,
      register: openRegister(JSON.parse(row.packed) as PackedRegister, 'loaded'),
      json: row.packed,
      gzipped: await promisify(gzip)(row.packed, { level: 9 }),
    }
  );
}

/** Each copy of the server opens a register once, and asks the database whether it is still in use. */
export async function loadedRegister(db: Database): Promise<LoadedRegister | undefined> {
  const version = (await readRegisterInfo(db))?.version;
  if (!version) return void opened.delete(db);
  let known = opened.get(db);
  if (known?.version !== version) opened.set(db, (known = { version, opening: open(db) }));
  let loaded;
  try {
    return (loaded = await known.opening);
  } finally {
    if (loaded?.version !== version) opened.delete(db);
  }
}

/** The operator's register, if there is one, and then the built-in ones. */
export async function allRegisters(db: Database): Promise<Register[]> {
  const loaded = await loadedRegister(db);
  return [...(loaded ? [loaded.register] : []), ...builtInRegisters()];
}
