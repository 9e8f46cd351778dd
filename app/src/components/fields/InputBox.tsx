import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '../../theme/themedStyles';
import { useFieldStyles } from './Field';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare text input that `TextField` and `SearchField` share. */
export default function InputBox({ invalid, leading, trailing, style, ...props }: InputBoxProps) {
  const styles = useFieldStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.accent}
        keyboardAppearance={scheme}
        {...props}
        style={[styles.input, style]}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
