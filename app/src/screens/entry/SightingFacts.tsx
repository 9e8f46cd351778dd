import { StyleSheet, View } from 'react-native';
import BackupMark from '../../components/entries/BackupMark';
import { FACTS } from '../../components/entries/entryFacts';
import FactList from '../../components/entries/FactList';
import KindTag from '../../components/entries/KindTag';
import Card from '../../components/layout/Card';
import { useEntryBackup } from '../../hooks/useEntryBackup';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { row, space } from '../../theme/tokens';

const { observedAt, ...OTHERS } = FACTS;
const SHOWN_ABOVE = ['kind', 'registrationRaw', 'airlineId', 'operatorName', 'aircraftTypeCode'];
const LISTED = [
  observedAt,
  ...Object.entries(OTHERS).flatMap(([name, describe]) =>
    SHOWN_ABOVE.includes(name) ? [] : describe,
  ),
];

/** What was noted on this occasion. */
export default function SightingFacts({ entry }: { entry: LocalEntry }) {
  return (
    <Card style={styles.card}>
      <View style={styles.tags}>
        <KindTag kind={entry.kind} />
        <BackupMark backup={useEntryBackup(entry)} />
      </View>
      <FactList facts={LISTED.map((describe) => describe(entry)).filter(({ value }) => value)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  tags: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
