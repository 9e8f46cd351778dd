import type { Entry } from '@spotting/core/entry/entry';
import type { FieldName } from '@spotting/core/entry/fields';
import { withFieldsOf, withPartner } from '@spotting/core/sync/rebase';
import { FACTS, type Fact } from '../../components/entries/entryFacts';
import { t } from '../../i18n/t';

/** One thing on which versions may differ, and can be chosen by itself. */
export interface Aspect {
  /** Fields that are chosen together share it. */
  key: string;
  describe: (version: Entry, kept: Entry) => Fact;
  /** `base`, with this aspect as `source` has it. */
  take: (base: Entry, source: Entry) => Entry;
}

const STATUS: Aspect = {
  key: 'status',
  describe: ({ deletedAt }) => ({
    label: t('conflicts.status'),
    value: t(deletedAt ? 'conflicts.isDeleted' : 'conflicts.isKept'),
  }),
  take: (base, { deletedAt }) => ({ ...base, deletedAt }),
};

export const COVER: Aspect = {
  key: 'cover',
  describe: ({ photoIds: [coverId = ''] }, { photoIds }) => ({
    label: t('conflicts.cover'),
    value: t('photoView.position', {
      number: photoIds.indexOf(coverId) + 1,
      total: photoIds.length,
    }),
  }),
  take: (base, { photoIds }) => ({ ...base, photoIds }),
};

const FIELDS = Object.entries(FACTS).map(([name, describe]): Aspect => {
  const names = withPartner(name as FieldName);
  return { key: names.join(), describe, take: (base, source) => withFieldsOf(base, source, names) };
});

/** The aspects on which the versions do not all agree. The first version is the one that holds. */
export const differingAspects = ([kept, ...others]: readonly Entry[]): Aspect[] =>
  [STATUS, ...FIELDS, COVER].filter(({ describe }) =>
    others.some((other) => kept && describe(other, kept).value !== describe(kept, kept).value),
  );
