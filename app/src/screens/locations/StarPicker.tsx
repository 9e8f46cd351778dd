import { STAR_CHOICES } from '@spotting/core/wire/locations';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import Field, { type FieldProps } from '../../components/fields/Field';
import { t } from '../../i18n/t';
import { centered, row, space } from '../../theme/tokens';

interface Props extends FieldProps {
  /** 0 while none is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

export default function StarPicker({ value, onChange, ...field }: Props) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.stars}>
        {STAR_CHOICES.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t('locations.stars', { count })}
            onPress={() => onChange(count)}
            style={centered}
          >
            <Icon
              name="star"
              size={28}
              color={count <= value ? 'accent' : 'muted'}
              outline={count > value}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ stars: { ...row, gap: space.sm } });
