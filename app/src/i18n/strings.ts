import { common } from './en/common';
import { logbook } from './en/logbook';
import { pickers } from './en/pickers';
import { profile } from './en/profile';

/** One file per feature, each with its own key prefix and declared `as const`. */
export const STRINGS = {
  ...common,
  ...logbook,
  ...pickers,
  ...profile,
};
