import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { displayNameKey } from '../accounts/accountRows';
import { isUnconfirmed, users, type Account } from '../accounts/tables';
import { grantPro, isPro } from '../billing/entitlements';
import type { Database } from '../db/database';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { html } from './html';
import { hiddenFields, sendPage, type Page } from './layout';

const search = z.object({ account: z.string().trim().default('') });
const grantForm = z.object({
  userId: z.guid(),
  until: z.iso.date('Enter the last day of Pro, such as 2030-12-31.'),
});

/** Several, when an address is also a display name or has unconfirmed claims on it. */
const findAccounts = (db: Database, typed: string): Promise<Account[]> =>
  db
    .select()
    .from(users)
    .where(
      or(
        eq(users.email, typed.toLowerCase()),
        eq(users.pendingEmail, typed.toLowerCase()),
        eq(users.displayNameKey, displayNameKey(typed)),
      ),
    );

function grantSection(account: Account, now: Date) {
  const lastDay = account.proExpiresAt?.toISOString().slice(0, 10);
  return html`<h2>${account.displayName}</h2>
    <p>
      ${account.email ?? account.pendingEmail ?? `Signs in with ${account.provider}`}.
      ${isUnconfirmed(account) && 'The address is not confirmed, and a grant waits until it is.'}
      ${isPro(account, now) ? `Pro until ${lastDay}.` : 'Not Pro.'}
    </p>
    <form method="post" action="/admin/pro">
      ${hiddenFields({ userId: account.id })}
      <label>Last day of Pro (UTC) <input type="date" name="until" required /></label>
      <button>Grant Pro</button>
    </form>`;
}

const proPage = (typed: string, accounts: Account[], now: Date): Page => ({
  title: 'Grant Pro',
  body: html`<p>
      A grant replaces any earlier one, and a past date withdraws it. It never shortens a store
      subscription.
    </p>
    <form action="/admin/pro">
      <label
        >E-mail or display name <input name="account" value="${typed}" size="30" required
      /></label>
      <button>Find account</button>
    </form>
    ${accounts.map((account) => grantSection(account, now))}`,
});

export const proRoutes: Routes = (app, { db, now }) => {
  app.get('/admin/pro', { schema: { querystring: search } }, async ({ query }, reply) => {
    const accounts = query.account ? await findAccounts(db, query.account) : [];
    const problem =
      query.account && accounts.length === 0
        ? 'No account has that e-mail address or display name.'
        : undefined;
    return sendPage(reply, { ...proPage(query.account, accounts, now()), problem });
  });

  app.post('/admin/pro', { schema: { body: grantForm } }, async ({ body }, reply) => {
    if ((await db.$count(users, eq(users.id, body.userId))) === 0) {
      throw notFound('That account has been deleted.');
    }
    const account = await grantPro(db, body.userId, new Date(`${body.until}T23:59:59.999Z`));
    const notice = 'Saved. The app shows it the next time that it is opened online.';
    return sendPage(reply, { ...proPage(account.displayName, [account], now()), notice });
  });
};
