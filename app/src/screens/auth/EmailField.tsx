import TextField, { type TextFieldProps } from '../../components/fields/TextField';
import { t } from '../../i18n/t';

export default function EmailField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
