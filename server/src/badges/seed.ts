import { BADGE_DEFINITIONS } from '@spotting/core/badges/definitions';
import { tableSeed } from '../db/tableSeed';
import { badgeDefs } from './tables';

export const badgeSeed = tableSeed(badgeDefs, badgeDefs.id, () =>
  BADGE_DEFINITIONS.map((definition, position) => ({ ...definition, position })),
);
