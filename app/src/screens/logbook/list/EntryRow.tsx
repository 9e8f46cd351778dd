import { memo } from 'react';
import AppText from '../../../components/basics/AppText';
import Tick from '../../../components/controls/Tick';
import Touchable from '../../../components/controls/Touchable';
import BackupMark from '../../../components/entries/BackupMark';
import { aircraftLine, placeLine } from '../../../components/entries/entryLines';
import EntrySummary from '../../../components/entries/EntrySummary';
import StatusTag from '../../../components/status/StatusTag';
import { useEntryBackup } from '../../../hooks/useEntryBackup';
import { useRegistration } from '../../../hooks/useRegistration';
import { useIsFirstSighting } from '../../../hooks/useSightingsOf';
import { t } from '../../../i18n/t';
import { backupErrorOf, type LocalEntry } from '../../../services/logbook/localEntry';
import { toggleSelected, useAreSelected } from '../../../store/selectionStore';
import { themedStyles } from '../../../theme/themedStyles';
import { radius, space } from '../../../theme/tokens';

interface Props {
  entry: LocalEntry;
  /** A day's rows make one card. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (entry: LocalEntry) => void;
}

function EntryRow({ entry, isFirst, isLast, onOpen }: Props) {
  const styles = useStyles();
  const backup = useEntryBackup(entry);
  const isNew = useIsFirstSighting(entry);
  const selected = useAreSelected([entry]);
  const isSelecting = selected !== undefined;
  const toggle = () => toggleSelected([entry]);
  const refusal = backup === 'failed' ? backupErrorOf(entry) : undefined;
  const label = [
    useRegistration(entry),
    t(`entry.kind.${entry.kind}`),
    aircraftLine(entry),
    placeLine(entry),
    isNew && t('entry.new'),
    t(`entry.backup.${backup}`),
    refusal,
  ];
  return (
    <Touchable
      testID="entry-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={isSelecting ? toggle : () => onOpen(entry)}
      onLongPress={toggle}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        selected && styles.selected,
      ]}
    >
      <EntrySummary entry={entry} overCover={isSelecting && <Tick checked={selected} />}>
        {isNew && <StatusTag small tone="accent" label={t('entry.new')} />}
        <BackupMark quiet backup={backup} />
      </EntrySummary>
      {refusal ? (
        <AppText variant="small" color="error">
          {refusal}
        </AppText>
      ) : null}
    </Touchable>
  );
}

export default memo(EntryRow);

const useStyles = themedStyles((palette) => ({
  row: {
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  selected: { backgroundColor: palette.tones.info.tint },
}));
