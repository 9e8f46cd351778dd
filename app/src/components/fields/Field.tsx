import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, size, space } from '../../theme/tokens';
import AppText from '../basics/AppText';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a control, and the error or hint under it. */
export default function Field({
  label,
  error,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="meta" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  box: {
    ...row,
    minHeight: size.control,
    backgroundColor: palette.surface,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    color: palette.text,
    // Any smaller, and a phone's browser zooms in on focus.
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
