import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import SectionLabel from '../basics/SectionLabel';
import Card from './Card';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of `SettingsRow`s. */
export default function SettingsGroup({ title, children }: Props) {
  return (
    <View style={styles.group}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { padding: 0, borderRadius: radius.group, overflow: 'hidden' },
  // Every row has a line above it; this hides the first.
  rows: { marginTop: -1 },
});
