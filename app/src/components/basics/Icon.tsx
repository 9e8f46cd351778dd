import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import namesByFace from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free_meta.json';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { memo } from 'react';
import { Platform, StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useInks, type InkName } from '../../theme/ink';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: InkName;
  /** The outlined form, which a few icons such as `star` have. */
  outline?: boolean;
  style?: StyleProp<TextStyle>;
}

const BRANDS = new Set(namesByFace.brands);
const OUTLINED = new Set(namesByFace.regular);

/**
 * Decoration: the control or text beside it carries the label. It is one glyph of a font that was
 * loaded at the start. The library's component wraps that in three more, and lists show dozens.
 */
function Icon({ name, size = 16, color = 'muted', outline, style }: Props) {
  const face = BRANDS.has(name) ? 'brand' : outline && OUTLINED.has(name) ? 'regular' : 'solid';
  const look = [{ fontSize: size }, useInks()[color], style, faces[face]];
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={look}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export default memo(Icon);

const faceStyle = (face: string, weightOnIos: '400' | '700'): TextStyle => ({
  fontFamily: FontAwesome5.getFontFamily(face),
  fontWeight: Platform.OS === 'ios' ? weightOnIos : 'normal',
});

const faces = StyleSheet.create({
  brand: faceStyle('brand', '400'),
  regular: faceStyle('regular', '400'),
  solid: faceStyle('solid', '700'),
});
