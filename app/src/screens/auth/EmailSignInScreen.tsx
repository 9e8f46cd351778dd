import { emailSignInSchema, signUpSchema } from '@spotting/core/wire/accounts';
import type { ZodType } from 'zod';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import DisplayNameField from '../../components/fields/DisplayNameField';
import FormScreen from '../../components/layout/FormScreen';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { signIn, signUp, useSession } from '../../store/sessionStore';
import AdoptionNotice from './AdoptionNotice';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

interface Details {
  email: string;
  password: string;
  displayName?: string;
}

const signInFields = emailSignInSchema.omit({ method: true });

const send = ({ displayName, ...credentials }: Details) =>
  displayName
    ? signUp({ ...credentials, displayName })
    : signIn({ ...credentials, method: 'email' });

/** Signs in or creates an account. Switching between the two keeps what was typed. */
export default function EmailSignInScreen({ navigation, route }: ScreenProps<'EmailSignIn'>) {
  const { newAccount } = route.params;
  const user = useSession((session) => session.user);
  const schema: ZodType<Details> = newAccount ? signUpSchema : signInFields;
  const email = newAccount ? '' : (user?.email ?? '');
  const form = useForm({ email, password: '', displayName: '' }, schema, send);
  const title = t(newAccount ? 'auth.createAccount' : 'common.signIn');

  const switchMode = () => {
    form.clearErrors();
    navigation.setParams({ newAccount: !newAccount });
  };

  return (
    <FormScreen title={title} footer={<SubmitButton label={title} form={form} />}>
      <AdoptionNotice />
      <EmailField autoFocus={!email} {...form.field('email')} />
      <PasswordField isNew={newAccount} {...form.field('password')} />
      {newAccount ? (
        <DisplayNameField {...form.field('displayName')} />
      ) : (
        <Button
          variant="plain"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
        />
      )}
      <Button
        variant="plain"
        label={t(newAccount ? 'auth.haveAccount' : 'auth.needAccount')}
        onPress={switchMode}
      />
    </FormScreen>
  );
}
