import { deletionPage } from './accounts/deletionPage';
import { emailRoutes } from './accounts/emailRoutes';
import { profileRoutes } from './accounts/profileRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { adminRoutes } from './admin/routes';
import { badgeRoutes } from './badges/routes';
import { badgeSeed } from './badges/seed';
import { billingRoutes } from './billing/routes';
import type { Seed } from './db/seeding';
import { fleetRoutes } from './fleets/routes';
import { fleetSeed } from './fleets/seed';
import type { Routes } from './http/routes';
import { statusRoutes } from './http/statusRoutes';
import { photoRoutes } from './photos/routes';
import { leaderboardRoutes } from './leaderboard/routes';
import { liveRoutes } from './live/routes';
import { locationRoutes } from './locations/routes';
import { referenceSeeds } from './reference/seeds';
import { registerRoutes } from './register/routes';
import { reportRoutes } from './reports/routes';
import { countInBackground } from './standings/countInBackground';
import { syncRoutes } from './sync/routes';

// prettier-ignore
export const FEATURE_ROUTES: Routes[] = [
  statusRoutes,
  signInRoutes,
  profileRoutes,
  emailRoutes,
  deletionPage,
  billingRoutes,
  badgeRoutes,
  leaderboardRoutes,
  countInBackground,
  fleetRoutes,
  registerRoutes,
  adminRoutes,
  syncRoutes,
  photoRoutes,
  liveRoutes,
  locationRoutes,
  reportRoutes,
];

/** Applied in this order at start-up. */
// prettier-ignore
export const SEEDS: Seed[] = [
  ...referenceSeeds,
  badgeSeed,
  fleetSeed,
];
