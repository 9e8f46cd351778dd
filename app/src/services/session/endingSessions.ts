import { accountsApi } from '../../api/accounts';
import { isApiFailure } from '../../api/apiError';
import { createApiClient } from '../../api/client';
import { connection } from '../../api/connection';
import { oneAtATime } from '../../utils/oneAtATime';
import { vaultItem } from './tokenVault';

// The tokens of sessions that were signed out of, until the server has ended them too.

const stored = vaultItem('ending-tokens');
const inTurn = oneAtATime();

const readTokens = async () => (await stored.read())?.split(' ') ?? [];

const revise = (change: (tokens: string[]) => string[]) =>
  inTurn(async () => {
    const tokens = change(await readTokens());
    await (tokens.length > 0 ? stored.write(tokens.join(' ')) : stored.erase());
  });

export const queueSessionEnd = (token: string) => revise((tokens) => [...tokens, token]);

export async function endQueuedSessions(): Promise<void> {
  for (const token of await inTurn(readTokens)) {
    const client = createApiClient({ ...connection, getToken: () => token, onUnauthorized() {} });
    await accountsApi(client)
      .signOut()
      .catch((error: unknown) => {
        // A token that the server refuses has ended already.
        if (!isApiFailure(error, 'unauthorized')) throw error;
      });
    await revise((tokens) => tokens.filter((other) => other !== token));
  }
}
