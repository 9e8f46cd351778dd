import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Field, { useFieldStyles, type FieldProps } from './Field';

interface Props extends FieldProps {
  value?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Offers a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen elsewhere, such as in a `PickerSheet`. Named "label: value". */
export default function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: Props) {
  const look = useFieldStyles();
  const shown = value || placeholder;
  const clearable = Boolean(value) && onClear !== undefined;
  return (
    <Field {...field}>
      <View style={[look.box, Boolean(field.error) && look.invalid]}>
        <Touchable aria-label={`${field.label}: ${shown}`} onPress={onPress} style={styles.open}>
          {icon && <Icon name={icon} size={14} />}
          <AppText color={value ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
            {shown}
          </AppText>
          {!clearable && <Icon name="chevron-down" size={12} />}
        </Touchable>
        {clearable && (
          <IconButton
            icon="times-circle"
            color="muted"
            label={t('common.clear', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  open: { ...row, flex: 1, gap: 10, paddingHorizontal: space.card, paddingVertical: space.sm },
  value: { flex: 1 },
});
