import { View } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';
import { centered, radius } from '../../theme/tokens';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone = 'accent', size = 40 }: Props) {
  const backgroundColor = usePalette().tones[tone].tint;
  const disc = { width: size, height: size, borderRadius: radius.round, backgroundColor };
  return (
    <View style={[centered, disc]}>
      <Icon name={icon} size={Math.round(size * 0.4)} color={`on:${tone}`} />
    </View>
  );
}
