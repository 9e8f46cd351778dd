import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import EntrySummary from '../../components/entries/EntrySummary';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';
import { formatAgo } from '../../utils/formatDate';
import { differingFacts } from '../../components/entries/entryFacts';
import FactList from '../../components/entries/FactList';
import { useEntryActions } from '../../hooks/useEntryActions';

/** The version that won, then each that lost, showing only where they differ. */
export default function ConflictCard({ entry }: { entry: LocalEntry }) {
  const styles = useStyles();
  const { resolve } = useEntryActions();
  const versions = [entry, ...(entry.lostEdits ?? [])];
  const differences = differingFacts(versions);
  return (
    <Card style={styles.card}>
      <EntrySummary entry={entry} />
      {versions.map((version, index) => {
        const won = version === entry;
        const name = t(won ? 'conflicts.current' : 'conflicts.lost');
        return (
          <View key={index} role="group" aria-label={name} style={styles.version}>
            <View style={styles.heading}>
              <StatusTag label={name} tone={won ? 'success' : 'accent'} />
              <AppText variant="meta" color="muted">
                {t('conflicts.changed', { when: formatAgo(version.updatedAt) })}
              </AppText>
            </View>
            <FactList facts={differences[index] ?? []} />
            <Button
              variant="secondary"
              icon={won ? 'check' : 'exchange-alt'}
              label={t(won ? 'conflicts.keep' : 'conflicts.use')}
              onPress={() => void resolve(entry, version)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.md, padding: space.md },
  version: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  heading: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
}));
