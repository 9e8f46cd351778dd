import { account } from './en/account';
import { auth } from './en/auth';
import { badges } from './en/badges';
import { batch } from './en/batch';
import { bulk } from './en/bulk';
import { common } from './en/common';
import { fleets } from './en/fleets';
import { editor } from './en/editor';
import { entry } from './en/entry';
import { live } from './en/live';
import { logbook } from './en/logbook';
import { paywall } from './en/paywall';
import { map } from './en/map';
import { photos } from './en/photos';
import { photoSpace } from './en/photoSpace';
import { pickers } from './en/pickers';
import { profile } from './en/profile';
import { review } from './en/review';
import { shell } from './en/shell';
import { syncStatus } from './en/syncStatus';
import { totals } from './en/totals';
import { transfer } from './en/transfer';

/** One file per feature, each with its own key prefix and declared `as const`. */
export const STRINGS = {
  ...account,
  ...auth,
  ...badges,
  ...batch,
  ...bulk,
  ...common,
  ...fleets,
  ...editor,
  ...entry,
  ...live,
  ...logbook,
  ...paywall,
  ...map,
  ...photos,
  ...photoSpace,
  ...pickers,
  ...profile,
  ...review,
  ...shell,
  ...syncStatus,
  ...totals,
  ...transfer,
};
