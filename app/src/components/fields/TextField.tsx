import { StyleSheet } from 'react-native';
import { MONO_FONT } from '../../theme/tokens';
import Field, { type FieldProps } from './Field';
import InputBox, { type InputBoxProps } from './InputBox';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {
  /** Large and in the cockpit typeface, for a registration or a code. */
  mono?: boolean;
}

export default function TextField({
  label,
  error,
  hint,
  containerStyle,
  mono,
  style,
  ...input
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} containerStyle={containerStyle}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        {...input}
        style={[mono && styles.mono, input.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: MONO_FONT, fontSize: 22 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
