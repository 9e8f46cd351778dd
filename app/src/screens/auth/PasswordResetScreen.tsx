import { resetRequestSchema, resetSchema } from '@spotting/core/wire/accounts';
import { useState } from 'react';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import FormScreen from '../../components/layout/FormScreen';
import Notice from '../../components/status/Notice';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { requestResetCode, resetPassword } from '../../store/sessionStore';
import AdoptionNotice from './AdoptionNotice';
import CodeField from './CodeField';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const newPasswordFields = resetSchema.omit({ email: true });

export default function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const [sentTo, setSentTo] = useState<string>();
  const request = useForm(
    { email: route.params?.email ?? '' },
    resetRequestSchema,
    async ({ email }) => {
      await requestResetCode(email);
      setSentTo(email);
    },
  );

  if (sentTo) return <NewPasswordForm email={sentTo} onStartAgain={() => setSentTo(undefined)} />;
  return (
    <FormScreen
      title={t('auth.reset.title')}
      footer={<SubmitButton label={t('auth.reset.send')} form={request} />}
    >
      <AppText color="muted">{t('auth.reset.intro')}</AppText>
      <EmailField autoFocus {...request.field('email')} />
    </FormScreen>
  );
}

function NewPasswordForm({ email, onStartAgain }: { email: string; onStartAgain: () => void }) {
  const form = useForm({ code: '', password: '' }, newPasswordFields, (fields) =>
    resetPassword({ ...fields, email }),
  );
  return (
    <FormScreen
      title={t('auth.reset.title')}
      footer={<SubmitButton label={t('auth.reset.submit')} form={form} />}
    >
      <Notice icon="envelope" message={t('auth.reset.sent', { email })} />
      <AdoptionNotice />
      <CodeField {...form.field('code')} />
      <PasswordField isNew label={t('auth.newPassword')} {...form.field('password')} />
      <Button variant="plain" label={t('auth.reset.again')} onPress={onStartAgain} />
    </FormScreen>
  );
}
