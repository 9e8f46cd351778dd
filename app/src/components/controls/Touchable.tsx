import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme/tokens';
import { acceptTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped quickly again and again, such as Zoom in. */
  repeats?: boolean;
}

/** The base of every control: a button role, a thumb-sized target, a pressed look, one act to a double tap. */
export default function Touchable({ style, repeats, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && ((event) => (repeats || acceptTap(event)) && onPress(event))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
