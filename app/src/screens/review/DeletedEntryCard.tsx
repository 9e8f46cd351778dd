import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import { DAY_MS } from '@spotting/core/time/durations';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import EntrySummary from '../../components/entries/EntrySummary';
import Card from '../../components/layout/Card';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import { hasConflict, type LocalEntry } from '../../services/logbook/localEntry';
import { row, space } from '../../theme/tokens';

function timeLeft(entry: LocalEntry, now = Date.now()): string {
  if (hasConflict(entry)) return t('deleted.keptForConflict');
  // The stamp is by the server's clock, which may be ahead of this phone's.
  const daysGone = Math.max(0, Math.floor((now - Date.parse(entry.deletedAt ?? '')) / DAY_MS));
  return t('deleted.daysLeft', { count: RESTORE_WINDOW_DAYS - daysGone });
}

export default function DeletedEntryCard({ entry }: { entry: LocalEntry }) {
  const registration = useRegistration(entry);
  const { restore, erase } = useEntryActions();
  return (
    <Card style={styles.card}>
      <EntrySummary entry={entry} />
      <AppText variant="small" color="muted">
        {timeLeft(entry)}
      </AppText>
      <View style={styles.footer}>
        <Button
          variant="plainDanger"
          label={t('deleted.erase')}
          aria-label={t('deleted.eraseNamed', { registration })}
          onPress={() => void erase([entry])}
        />
        <Button
          variant="secondary"
          icon="undo"
          label={t('deleted.restore')}
          aria-label={t('deleted.restoreNamed', { registration })}
          onPress={() => void restore(entry)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  footer: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
});
