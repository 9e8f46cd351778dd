import { useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import TextField, { type TextFieldProps } from '../../components/fields/TextField';
import { t } from '../../i18n/t';

export default function PasswordField({
  isNew,
  ...props
}: Partial<TextFieldProps> & { isNew: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-slash' : 'eye'}
          color="muted"
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
