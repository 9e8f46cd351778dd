import { StyleSheet, View } from 'react-native';
import { useTints } from '../../theme/ink';
import type { Tone } from '../../theme/palettes';
import { centered, radius } from '../../theme/tokens';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone = 'accent', size = 40 }: Props) {
  const tint = useTints()[tone];
  return (
    <View style={[{ width: size, height: size }, styles.disc, tint]}>
      <Icon name={icon} size={Math.round(size * 0.4)} color={`on:${tone}`} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { ...centered, borderRadius: radius.round } });
