import type { Deletion } from '@spotting/core/wire/accounts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { withdrawLocations } from '../locations/ownLocations';
import { eraseEntryRows } from '../sync/entryRows';
import { lockHead } from '../sync/history';
import { users, type Account } from './tables';

export const deletionChoicesSchema = z.object({
  withdrawLocations: z
    .stringbool()
    .optional()
    .describe('Also deletes the locations that it added.'),
});

async function revokeAppleGrant({ identityProviders, log }: Context, { appleGrant }: Account) {
  const grants = identityProviders.apple?.grants;
  if (!grants || !appleGrant) return false;
  try {
    await grants.revoke(appleGrant);
    return true;
  } catch (error) {
    log.error(error, 'A Sign in with Apple grant could not be revoked.');
    return false;
  }
}

/** Apple being out of reach never keeps an account alive. */
export async function deleteAccount(
  context: Context,
  account: Account,
  choices: z.infer<typeof deletionChoicesSchema>,
): Promise<Deletion> {
  await context.db.transaction(async (tx) => {
    // The head first, as a push locks it, or the two could deadlock.
    await lockHead(tx, account.id);
    if (choices.withdrawLocations) await withdrawLocations(tx, account.id);
    await tx.delete(users).where(eq(users.id, account.id));
    await eraseEntryRows(tx, account.id);
  });
  const isGrantLeft = account.provider === 'apple' && !(await revokeAppleGrant(context, account));
  for (const remove of context.afterAccountDeletion) await remove(account.id);
  return { done: true, appleGrantRemains: isGrantLeft || undefined };
}
