import type { EmailChange } from '@spotting/core/wire/accounts';
import { accountsApi } from '../../api/accounts';
import { api, refreshUser, useSession } from '../sessionStore';
import { runSyncTasks } from '../sync/syncTasks';

const accounts = accountsApi(api);

export const sendEmailCode = async () => refreshUser(await accounts.sendEmailCode());

/** Resolves to whether the new address has yet to be confirmed. */
export async function changeEmail(change: EmailChange): Promise<boolean> {
  const user = await accounts.changeEmail(change);
  await refreshUser(user);
  return user.unconfirmedEmail !== undefined;
}

export async function confirmEmail(code: string): Promise<void> {
  await refreshUser(await accounts.confirmEmail(code));
  // They were refused until now.
  void runSyncTasks();
}

/** Deletes it on the server. The status becomes `accountGone`; then call `leaveGoneAccount`. */
export async function deleteAccount(choices: { withdrawLocations: boolean }): Promise<void> {
  const { appleGrantRemains } = await accounts.deleteAccount(choices);
  useSession.setState({ status: 'accountGone', token: undefined, appleGrantRemains });
}
