import { profileRoutes } from './accounts/profileRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { billingRoutes } from './billing/routes';
import type { Seed } from './db/seeding';
import type { Routes } from './http/routes';
import { statusRoutes } from './http/statusRoutes';
import { referenceSeeds } from './reference/seeds';

// prettier-ignore
export const FEATURE_ROUTES: Routes[] = [
  statusRoutes,
  signInRoutes,
  profileRoutes,
  billingRoutes,
];

/** Applied in this order at start-up. */
// prettier-ignore
export const SEEDS: Seed[] = [
  ...referenceSeeds,
];
