import TextField, { type TextFieldProps } from '../../components/fields/TextField';
import { t } from '../../i18n/t';

export default function CodeField(props: Partial<TextFieldProps>) {
  return (
    <TextField
      mono
      autoFocus
      label={t('auth.reset.code')}
      hint={t('auth.reset.codeHint')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
