import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/import/importStore';
import { space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import ReadingNotes from './ReadingNotes';

export default function RowCounts({ preview }: { preview: Preview }) {
  const { file, reading } = preview;
  const { newRows } = preview.match;
  const counts = [
    ['new', newRows.length, 'success'],
    ['there', reading.rows.length - newRows.length, 'text'],
    ['unusable', reading.problems.length, 'error'],
  ] as const;
  return (
    <Card style={styles.card}>
      <AppText variant="strong" numberOfLines={2}>
        {file.name}
      </AppText>
      <View style={styles.counts}>
        {counts.map(([name, count, color]) => (
          <View key={name} accessible testID={`count-${name}`} style={styles.count}>
            <AppText variant="heading" color={count > 0 ? color : 'muted'}>
              {formatCount(count)}
            </AppText>
            <AppText variant="small" color="muted">
              {t(`import.count.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <ReadingNotes preview={preview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  count: { flexGrow: 1 },
});
