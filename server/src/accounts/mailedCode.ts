import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../context';
import { invalidField } from '../http/httpError';

export const CODE_MINUTES = 30;

/** What a code is for, and where it was sent. It is of no use for anything else. */
type Scope = `${'reset' | 'confirm'} ${string}`;

/** Keyed, since eight digits under a plain hash could be read back from a copy of the database. */
export const digestOf = ({ tokenKey }: Context, scope: Scope, code: string) =>
  createHmac('sha256', tokenKey).update(`${scope} ${code}`).digest('base64');

export function newCode(context: Context, scope: Scope) {
  const code = String(randomInt(1e8)).padStart(8, '0');
  const expiresAt = new Date(context.now().getTime() + CODE_MINUTES * 60_000);
  return { code, digest: digestOf(context, scope, code), expiresAt };
}

export const wrongCode = () => invalidField('code', 'That code is wrong or has expired.');
