import { auth } from './en/auth';
import { common } from './en/common';
import { fleets } from './en/fleets';
import { editor } from './en/editor';
import { logbook } from './en/logbook';
import { paywall } from './en/paywall';
import { pickers } from './en/pickers';
import { profile } from './en/profile';
import { shell } from './en/shell';
import { syncStatus } from './en/syncStatus';

/** One file per feature, each with its own key prefix and declared `as const`. */
export const STRINGS = {
  ...auth,
  ...common,
  ...fleets,
  ...editor,
  ...logbook,
  ...paywall,
  ...pickers,
  ...profile,
  ...shell,
  ...syncStatus,
};
