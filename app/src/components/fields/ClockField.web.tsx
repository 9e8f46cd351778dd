import type { CSSProperties } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/t';
import { usePalette, useScheme } from '../../theme/themedStyles';
import { size, space } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import type { ClockFieldProps } from './clockFieldProps';
import Field, { useFieldStyles } from './Field';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.touch,
  padding: `0 0 0 ${space.sm}px`,
  border: 0,
  background: 'none',
  font: '14px -apple-system, "Segoe UI", Roboto, Arial, sans-serif',
};

/** The browser's own date or time input, since the phone's picker draws nothing here. */
export default function ClockField({ mode, value = '', onChange, ...field }: ClockFieldProps) {
  const look = useFieldStyles();
  const ink = { color: usePalette().text, colorScheme: useScheme() };
  const { label, error } = field;
  const clearable = mode === 'time' && value !== '';
  return (
    <Field {...field}>
      <View style={[look.box, Boolean(error) && look.invalid]}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          max={mode === 'date' ? '9999-12-31' : undefined}
          onChange={(event) => onChange(event.target.value || undefined)}
          style={{ ...INPUT, ...ink, marginRight: clearable ? -space.sm : space.sm }}
        />
        {clearable && (
          <IconButton
            icon="times-circle"
            color="muted"
            label={t('common.clear', { label })}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
    </Field>
  );
}
