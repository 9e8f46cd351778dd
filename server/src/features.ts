import { accountRoutes } from './accounts/routes';
import { billingRoutes } from './billing/routes';
import type { Seed } from './db/seeding';
import type { Routes } from './http/routes';
import { statusRoutes } from './http/statusRoutes';

// prettier-ignore
export const FEATURE_ROUTES: Routes[] = [
  statusRoutes,
  accountRoutes,
  billingRoutes,
];

/** Applied in this order at start-up. */
// prettier-ignore
export const SEEDS: Seed[] = [
];
