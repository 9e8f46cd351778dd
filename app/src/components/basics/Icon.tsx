import type glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { StyleProp, TextStyle } from 'react-native';
import { inkOf, type InkName } from '../../theme/ink';
import { usePalette } from '../../theme/themedStyles';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: InkName;
  /** The outlined form, which a few icons such as `star` have. */
  outline?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Decoration: the control or text beside it carries the label. */
export default function Icon({ name, size = 16, color = 'muted', outline, style }: Props) {
  const ink = inkOf(usePalette(), color);
  return (
    <FontAwesome5 aria-hidden name={name} size={size} color={ink} solid={!outline} style={style} />
  );
}
