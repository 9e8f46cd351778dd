import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { useScheme } from '../../theme/themedStyles';
import { formatDate } from '../../utils/formatDate';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import type { ClockFieldProps } from './clockFieldProps';
import PickerField from './PickerField';

// The system's pickers deal in instants. In UTC, the phone's zone and its clock changes play no part.
const CONVERT = {
  date: {
    toInstant: (date: string) => new Date(`${date}T12:00:00Z`),
    toText: (instant: Date) => instant.toISOString().slice(0, 10),
  },
  time: {
    toInstant: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    toText: (instant: Date) => instant.toISOString().slice(11, 16),
  },
};

export default function ClockField({
  mode,
  value,
  fallback,
  emptyLabel,
  onChange,
  ...field
}: ClockFieldProps) {
  const scheme = useScheme();
  const [onWheel, setOnWheel] = useState<Date>();
  const { toInstant, toText } = CONVERT[mode];
  const picker = { mode, timeZoneName: 'UTC' };

  const open = () => {
    Keyboard.dismiss();
    const start = toInstant(value || fallback);
    if (Platform.OS !== 'android') return setOnWheel(start);
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      is24Hour: true,
      onValueChange: (_, picked) => onChange(toText(picked)),
    });
  };
  const close = () => setOnWheel(undefined);

  return (
    <>
      <PickerField
        {...field}
        value={value && mode === 'date' ? formatDate(value) : value}
        placeholder={emptyLabel ?? t('editor.timeUnknown')}
        onPress={open}
        onClear={mode === 'time' || emptyLabel ? () => onChange(undefined) : undefined}
      />
      {onWheel && (
        <Sheet visible title={field.label} onClose={close}>
          <DateTimePicker
            {...picker}
            testID="wheel"
            value={onWheel}
            display="spinner"
            themeVariant={scheme}
            onValueChange={(_, picked) => setOnWheel(picked)}
            style={styles.wheel}
          />
          <Button
            label={t('editor.done')}
            onPress={() => {
              close();
              onChange(toText(onWheel));
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
