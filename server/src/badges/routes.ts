import { badgeBackupSchema, badgesReplySchema } from '@spotting/core/wire/badges';
import type { Routes } from '../http/routes';
import { countPushesOf } from '../standings/countPushes';
import { backUpBadges } from './backUpBadges';
import { readBadges } from './badgeRows';

export const badgeRoutes: Routes = (app, context) => {
  const { db } = context;
  const config = { access: 'pro' } as const;
  const response = { 200: badgesReplySchema };

  app.get(
    '/badges',
    { config, schema: { summary: 'Every badge, and those that the caller has earned', response } },
    async ({ account }) => {
      await countPushesOf(context, account.id);
      return readBadges(db, account.id);
    },
  );

  app.put(
    '/badges',
    {
      config,
      schema: { summary: 'Back up badges earned on a phone', body: badgeBackupSchema, response },
    },
    async ({ account, body }) => {
      await backUpBadges(context, account, body.earned);
      return readBadges(db, account.id);
    },
  );
};
