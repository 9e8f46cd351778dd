import type { RowDifference } from '@spotting/core/transfer/rowDifference';
import { FACTS } from '../../components/entries/entryFacts';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { choose } from '../../store/dialogStore';
import { decideRow, type Preview } from '../../store/import/importStore';
import { getEntry } from '../../store/logbookStore';
import { joinParts } from '../../utils/joinText';
import PagedGroup from './PagedGroup';
import { excerpt, rowNames } from './rowNames';

const FIRST = 5;

/** A line for each field: what the entry has, and what the row says. */
function describe({ entryId, changes }: RowDifference): string {
  const entry = getEntry(entryId);
  if (!entry) return '';
  const updated = { ...entry, ...changes } as typeof entry;
  const shown = (value?: string) => (value ? excerpt(value) : t('import.differs.empty'));
  return Object.entries(FACTS)
    .filter(([name]) => name in changes)
    .map(([, fact]) => {
      const { label, value } = fact(entry);
      return t('import.differs.change', {
        label,
        from: shown(value),
        to: shown(fact(updated).value),
      });
    })
    .join('\n');
}

async function askAbout(difference: RowDifference, title: string): Promise<void> {
  const decision = await choose({
    title,
    message: describe(difference),
    choices: [
      { value: 'keep', label: t('import.differs.keep') },
      { value: 'add', label: t('import.differs.add') },
    ],
  });
  if (decision) await decideRow(difference.row.row, decision);
}

/** Rows that are already in the logbook, but say something else than their entry. */
export default function DifferingRows({ preview: { reading, match } }: { preview: Preview }) {
  const { differences } = match;
  return (
    <PagedGroup
      title={t('import.differs', { count: differences.length })}
      items={differences}
      first={FIRST}
    >
      {(difference) => {
        const { row, fields } = difference.row;
        const title = joinParts(rowNames([row], reading), fields.registrationRaw);
        return (
          <SettingsRow
            key={difference.entryId}
            icon="not-equal"
            label={title}
            detail={describe(difference)}
            onPress={() => void askAbout(difference, title)}
          />
        );
      }}
    </PagedGroup>
  );
}
