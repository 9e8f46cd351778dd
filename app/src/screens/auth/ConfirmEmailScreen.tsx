import { emailConfirmationSchema } from '@spotting/core/wire/accounts';
import { useEffect } from 'react';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import FormScreen from '../../components/layout/FormScreen';
import Notice from '../../components/status/Notice';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { confirmEmail, sendEmailCode } from '../../store/account/accountStore';
import { useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import CodeField from './CodeField';

async function sendAnotherCode(): Promise<void> {
  await sendEmailCode();
  showToast({ message: t('account.confirm.resent') });
}

export default function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const email = useSession(({ user }) => user?.unconfirmedEmail);
  const resending = useBusyAction(sendAnotherCode);
  const form = useForm({ code: '' }, emailConfirmationSchema, async ({ code }) => {
    await confirmEmail(code);
    showToast({ message: t('account.confirm.done') });
  });

  // It may also have been confirmed on another phone.
  useEffect(() => {
    if (!email && navigation.isFocused()) navigation.goBack();
  }, [email, navigation]);

  return (
    <FormScreen
      title={t('account.confirm')}
      footer={<SubmitButton label={t('account.confirm')} form={form} />}
    >
      {email && <Notice icon="envelope" message={t('account.confirm.sent', { email })} />}
      <CodeField {...form.field('code')} />
      <Button variant="plain" label={t('auth.reset.again')} {...resending} />
      <Button
        variant="plain"
        label={t('account.confirm.other')}
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </FormScreen>
  );
}
