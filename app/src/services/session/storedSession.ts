import { userSchema, type Session, type User } from '@spotting/core/wire/accounts';
import { jwtDecode } from 'jwt-decode';
import { reportFailure } from '../diagnostics/reportFailure';
import { storedValue } from '../storage/storedValue';
import { vaultItem } from './tokenVault';

// The user is kept apart from the token, so that a lost token never hides their logbook.
const storedUser = storedValue('session/user', userSchema);
const tokenVault = vaultItem('session-token');

async function readTokenOf(user: User): Promise<string | undefined> {
  try {
    const token = await tokenVault.read();
    const { sub, exp = 0 } = token ? jwtDecode(token) : {};
    return sub === user.id && exp * 1000 > Date.now() ? token : undefined;
  } catch (error) {
    // Android cannot decrypt the secure store after a restore to another phone.
    reportFailure('read the session token', error);
    return undefined;
  }
}

export const storedSession = {
  async read(): Promise<Partial<Session>> {
    const user = await storedUser.read();
    return { user, token: user && (await readTokenOf(user)) };
  },
  async write({ user, token }: Session): Promise<void> {
    await tokenVault.write(token);
    await storedUser.write(user);
  },
  async erase(): Promise<void> {
    await storedUser.erase();
    await tokenVault.erase();
  },
};
