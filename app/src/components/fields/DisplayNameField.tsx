import { t } from '../../i18n/t';
import TextField, { type TextFieldProps } from './TextField';

export default function DisplayNameField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
