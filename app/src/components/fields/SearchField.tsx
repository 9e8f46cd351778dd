import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import Icon from '../basics/Icon';
import IconButton from '../controls/IconButton';
import InputBox, { type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  /** Read out, and shown as the placeholder unless there is another. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({ label, ...input }: Props) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={LENS}
      trailing={input.value !== '' && <ClearButton onChangeText={input.onChangeText} />}
      {...input}
    />
  );
}

const ClearButton = memo(function ClearButton({ onChangeText }: Pick<Props, 'onChangeText'>) {
  return (
    <IconButton
      icon="times-circle"
      color="muted"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
});

const styles = StyleSheet.create({ icon: { marginLeft: space.card, marginRight: -space.xs } });

const LENS = <Icon name="search" size={14} style={styles.icon} />;
