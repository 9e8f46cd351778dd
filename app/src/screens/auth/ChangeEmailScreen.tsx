import { emailChangeSchema } from '@spotting/core/wire/accounts';
import AppText from '../../components/basics/AppText';
import SubmitButton from '../../components/controls/SubmitButton';
import FormScreen from '../../components/layout/FormScreen';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { changeEmail } from '../../store/account/accountStore';
import { useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

export default function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { email = '', unconfirmedEmail = email } = useSession(({ user }) => user) ?? {};
  const form = useForm({ email: '', password: '' }, emailChangeSchema, async (change) => {
    const needsCode = await changeEmail(change);
    if (!needsCode) showToast({ message: t('account.change.done') });
    if (!navigation.isFocused()) return;
    if (needsCode) navigation.replace('ConfirmEmail');
    else navigation.goBack();
  });

  return (
    <FormScreen
      title={t('account.change')}
      footer={<SubmitButton label={t('account.change')} form={form} />}
    >
      <AppText color="muted">
        {t('account.change.intro', { email })}
        {unconfirmedEmail !== email && ` ${t('account.change.keep')}`}
      </AppText>
      <EmailField autoFocus label={t('account.change.new')} {...form.field('email')} />
      <PasswordField isNew={false} {...form.field('password')} />
    </FormScreen>
  );
}
