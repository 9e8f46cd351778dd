import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useEntryBackup } from '../../hooks/useEntryBackup';
import { useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import { backupErrorOf, type LocalEntry } from '../../services/logbook/localEntry';
import { space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import BackupMark from './BackupMark';
import Card from '../layout/Card';
import EntrySummary, { aircraftLine, placeLine } from './EntrySummary';

interface Props {
  entry: LocalEntry;
  onPress: (entry: LocalEntry) => void;
}

function EntryRow({ entry, onPress }: Props) {
  const backup = useEntryBackup(entry);
  const refusal = backup === 'failed' ? backupErrorOf(entry) : undefined;
  const label = [
    useRegistration(entry),
    t(`entry.kind.${entry.kind}`),
    aircraftLine(entry),
    placeLine(entry),
    t(`entry.backup.${backup}`),
    refusal,
  ];
  return (
    <Card
      testID="entry-row"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      style={styles.card}
    >
      <EntrySummary entry={entry}>
        <BackupMark backup={backup} />
      </EntrySummary>
      {refusal ? (
        <AppText variant="small" color="error">
          {refusal}
        </AppText>
      ) : null}
    </Card>
  );
}

export default memo(EntryRow);

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md } });
