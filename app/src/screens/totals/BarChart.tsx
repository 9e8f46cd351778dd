import { StyleSheet } from 'react-native';
import SectionLabel from '../../components/basics/SectionLabel';
import Card from '../../components/layout/Card';
import { useShowInLogbook } from '../../hooks/useShowInLogbook';
import { space } from '../../theme/tokens';
import BarRow from './BarRow';
import type { Bar } from './totalsCharts';

/** Bars lie on their side, so that each is a whole row to tap and has room for its figures. */
export default function BarChart({ title, bars }: { title: string; bars: readonly Bar[] }) {
  const showInLogbook = useShowInLogbook();
  const most = Math.max(0, ...bars.map(({ entries }) => entries));
  if (most === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {bars.map(({ filter, ...bar }, at) => (
          <BarRow key={at} {...bar} most={most} onPress={() => showInLogbook(filter)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
