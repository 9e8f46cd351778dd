import { doneSchema, profileChangeSchema, userSchema } from '@spotting/core/wire/accounts';
import { eq } from 'drizzle-orm';
import type { Routes } from '../http/routes';
import { requireAirport } from '../reference/requireAirport';
import { eraseEntryRows } from '../sync/entryRows';
import { lockHead } from '../sync/history';
import { displayNameKey, explainClash } from './accountRows';
import { describeUser } from './sessions';
import { users } from './tables';

export const profileRoutes: Routes = (app, context) => {
  const { db, afterAccountDeletion } = context;
  const response = { 200: userSchema };

  app.get('/me', { schema: { response } }, ({ account }) => describeUser(context, account));

  app.patch(
    '/me',
    { schema: { body: profileChangeSchema, response } },
    async ({ account, body }) => {
      const { displayName, homeAirportIcao } = body;
      if (homeAirportIcao) await requireAirport(db, 'homeAirportIcao', homeAirportIcao);
      if (displayName === undefined && homeAirportIcao === undefined)
        return describeUser(context, account);

      const [changed = account] = await db
        .update(users)
        .set({ ...body, displayNameKey: displayName && displayNameKey(displayName) })
        .where(eq(users.id, account.id))
        .returning()
        .catch(explainClash);
      return describeUser(context, changed);
    },
  );

  app.delete('/me', { schema: { response: { 200: doneSchema } } }, async ({ account }) => {
    await db.transaction(async (tx) => {
      // The head first, as a push locks it, or the two could deadlock.
      await lockHead(tx, account.id);
      await tx.delete(users).where(eq(users.id, account.id));
      await eraseEntryRows(tx, account.id);
    });
    for (const remove of afterAccountDeletion) await remove(account.id);
    return { done: true as const };
  });
};
