import { StyleSheet, View } from 'react-native';
import BackupMark from '../../components/entries/BackupMark';
import KindTag from '../../components/entries/KindTag';
import RegistrationText from '../../components/basics/RegistrationText';
import { useEntryBackup } from '../../hooks/useEntryBackup';
import { useRegistration } from '../../hooks/useRegistration';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { row, space } from '../../theme/tokens';

export default function EntryHeading({ entry }: { entry: LocalEntry }) {
  const registration = useRegistration(entry);
  const backup = useEntryBackup(entry);
  return (
    <View style={styles.heading}>
      <RegistrationText role="heading" aria-level={2} variant="hero" selectable>
        {registration}
      </RegistrationText>
      <View style={styles.tags}>
        <KindTag kind={entry.kind} />
        <BackupMark backup={backup} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  tags: { ...row, flexWrap: 'wrap', gap: space.md },
});
