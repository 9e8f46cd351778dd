import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { usePalette } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import Card from './Card';

const TOP_LEFT = { x: 0, y: 0 };
const MIDDLE = { x: 0.7, y: 0.7 };

/** The card that heads a screen, lit from one corner. */
export default function HeroCard({ children, ...props }: Omit<ViewProps, 'style'>) {
  const { tones, surface } = usePalette();
  return (
    <Card {...props} style={styles.card}>
      <LinearGradient
        colors={[tones.info.tint, surface]}
        start={TOP_LEFT}
        end={MIDDLE}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.card, borderRadius: radius.group, overflow: 'hidden' },
});
