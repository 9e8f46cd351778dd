import { count, desc, eq, min } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { checked } from '../http/httpError';
import type { Routes } from '../http/routes';
import { SUBJECTS, type Subject } from '../reports/subjects';
import { html } from './html';
import { hiddenFields, sendPage, type Page } from './layout';

const LISTED_PER_KIND = 100;
const KINDS = ['location', 'name'] as const;
const HEADINGS = { location: 'Spotting locations', name: 'Display names' };
const NOTICES = { rename: 'Renamed.', remove: 'Removed.', dismiss: 'Kept as it is.' };

const decisionForm = z.object({
  kind: z.enum(KINDS),
  id: z.guid(),
  action: z.enum(['rename', 'remove', 'dismiss']),
  name: z.string().default(''),
});

const openReports = (db: Database, { reports, table, text }: Subject) =>
  db
    .select({ id: table.id, text, reporters: count(), since: min(reports.reportedAt) })
    .from(reports)
    .innerJoin(table, eq(table.id, reports.subjectId))
    .where(eq(reports.isDismissed, false))
    .groupBy(table.id)
    .orderBy(desc(count()), min(reports.reportedAt))
    .limit(LISTED_PER_KIND);

async function section(db: Database, kind: (typeof KINDS)[number]) {
  const forms = (await openReports(db, SUBJECTS[kind])).map(
    ({ id, text, reporters, since }) =>
      html`<h3><bdi>${text}</bdi></h3>
        <p>Reports: ${reporters}, since ${since?.toISOString().slice(0, 10)}.</p>
        <form method="post" action="/admin/reports">
          ${hiddenFields({ kind, id })}
          <label>New name <input name="name" size="40" value="${text}" /></label>
          <button name="action" value="rename">Rename</button>
          <button name="action" value="dismiss" class="quiet">Keep</button>
          <button name="action" value="remove" class="danger">Remove</button>
        </form>`,
  );
  return html`<h2>${HEADINGS[kind]}</h2>
    ${forms.length > 0 ? forms : html`<p>No reports are waiting.</p>`}`;
}

const reportsPage = async (db: Database): Promise<Page> => ({
  title: 'Reports',
  body: html`<p>
      Removing a location also removes its ratings. Removing a display name gives the account a
      neutral one.
    </p>
    ${await Promise.all(KINDS.map((kind) => section(db, kind)))}`,
});

async function decide(tx: Database, { kind, id, action, name }: z.infer<typeof decisionForm>) {
  const { reports, nameSchema, rename, remove } = SUBJECTS[kind];
  const ofSubject = eq(reports.subjectId, id);
  if (action === 'dismiss') return tx.update(reports).set({ isDismissed: true }).where(ofSubject);
  await (action === 'remove' ? remove(tx, id) : rename(tx, id, checked(nameSchema, name)));
  // The text that was reported is gone, so those who hid it see the new one.
  return tx.delete(reports).where(ofSubject);
}

export const reportReviewRoutes: Routes = (app, { db }) => {
  app.get('/admin/reports', async (_request, reply) => sendPage(reply, await reportsPage(db)));

  app.post('/admin/reports', { schema: { body: decisionForm } }, async ({ body }, reply) => {
    await db.transaction((tx) => decide(tx, body));
    return sendPage(reply, { ...(await reportsPage(db)), notice: NOTICES[body.action] });
  });
};
