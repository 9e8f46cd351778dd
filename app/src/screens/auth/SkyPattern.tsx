import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon, { type IconName } from '../../components/basics/Icon';
import { centered } from '../../theme/tokens';

const CELL = 96;
const MOTIFS: readonly [IconName, tilt: string][] = [
  ['plane', '-30deg'],
  ['binoculars', '12deg'],
  ['plane-departure', '0deg'],
  ['cloud', '-8deg'],
  ['helicopter', '10deg'],
  ['compass', '0deg'],
  ['camera', '-14deg'],
];

/** Faint tilted icons, in staggered rows, behind the whole screen. */
export default function SkyPattern() {
  const { width, height } = useWindowDimensions();
  const across = Math.ceil(width / CELL) + 1;
  return (
    <View aria-hidden style={styles.sky}>
      {Array.from({ length: Math.ceil(height / CELL) }, (_, line) => (
        <View key={line} style={[styles.line, line % 2 === 1 && styles.staggered]}>
          {Array.from({ length: across }, (_, place) => {
            const [name, rotate] = MOTIFS[(line * 3 + place) % MOTIFS.length] ?? ['plane', '0deg'];
            return (
              <View key={place} style={[styles.cell, { transform: [{ rotate }] }]}>
                <Icon name={name} size={26} color="text" />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    inset: 0,
    opacity: 0.045,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { flexDirection: 'row' },
  staggered: { marginLeft: -CELL / 2 },
  cell: { ...centered, width: CELL, height: CELL },
});
