import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import AppText from './AppText';

/** The small uppercase heading over a group. */
export default function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="overline" color="muted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.sm, marginLeft: space.xs } });
