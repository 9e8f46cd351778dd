import type { FastifyBaseLogger } from 'fastify';
import type { IdentityProviders } from './accounts/identityProviders';
import type { Stores } from './billing/store';
import type { Database } from './db/database';
import type { HeavyWork } from './http/heavyWork';
import type { SendMail } from './mail';
import type { FileStore } from './photos/fileStore';
import type { Settings } from './settings';

/** What every feature is handed. */
export interface Context {
  db: Database;
  files: FileStore;
  settings: Settings;
  log: FastifyBaseLogger;
  /** The clock. Tests move it. */
  now: () => Date;
  /** Signs and checks session tokens. */
  tokenKey: Uint8Array;
  sendMail: SendMail;
  identityProviders: IdentityProviders;
  stores: Stores;
  /** Every large body is received and worked on through this. */
  heavyWork: HeavyWork;
  /** A feature that keeps an account's data outside the database adds its removal here. */
  afterAccountDeletion: ((userId: string) => Promise<void>)[];
}
