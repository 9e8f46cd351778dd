import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EntrySummary from '../../components/EntrySummary';
import StatusTag from '../../components/StatusTag';
import { t } from '../../i18n/t';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';
import { formatAgo } from '../../utils/formatDate';
import { differingFacts } from './entryFacts';
import FactList from './FactList';
import { useEntryActions } from './useEntryActions';

/** The version that won, then each that lost, showing only where they differ. */
export default function ConflictCard({ entry }: { entry: LocalEntry }) {
  const styles = useStyles();
  const { settle } = useEntryActions();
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
              onPress={() => void settle(entry, version)}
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
