import { idSchema } from '@spotting/core/entry/entry';
import { doneSchema } from '@spotting/core/wire/accounts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField, notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { SUBJECTS } from './subjects';

const REPORTED_AT = [
  ['/locations/:id/report', SUBJECTS.location],
  ['/leaderboard/:id/report', SUBJECTS.name],
] as const;

export const reportRoutes: Routes = (app, { db, now }) => {
  const config = { access: 'unconfirmed' } as const;
  const schema = {
    summary: 'Report public text to the operator, and hide it from the caller',
    params: z.object({ id: idSchema }),
    response: { 200: doneSchema },
  };
  for (const [path, { table, author, reports }] of REPORTED_AT) {
    app.put(path, { config, schema }, async ({ account, params: { id } }) => {
      const [subject] = await db.select({ author }).from(table).where(eq(table.id, id));
      if (!subject) throw notFound('That has already been removed.');
      if (subject.author === account.id) throw invalidField('id', 'That is your own.');
      await db
        .insert(reports)
        .values({ userId: account.id, subjectId: id, reportedAt: now() })
        .onConflictDoNothing();
      return { done: true as const };
    });
  }
};
