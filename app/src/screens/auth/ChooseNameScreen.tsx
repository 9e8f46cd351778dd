import { signUpSchema } from '@spotting/core/wire/accounts';
import AppText from '../../components/basics/AppText';
import SubmitButton from '../../components/controls/SubmitButton';
import DisplayNameField from '../../components/fields/DisplayNameField';
import FormScreen from '../../components/layout/FormScreen';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { signIn } from '../../store/sessionStore';

const nameSchema = signUpSchema.pick({ displayName: true });

/** The last step of a first Google or Apple sign-in. It starts empty: a real name is never offered. */
export default function ChooseNameScreen({ route }: ScreenProps<'ChooseName'>) {
  const form = useForm({ displayName: '' }, nameSchema, (name) =>
    signIn({ ...route.params, ...name }),
  );
  return (
    <FormScreen
      title={t('auth.chooseName')}
      footer={<SubmitButton label={t('auth.createAccount')} form={form} />}
    >
      <AppText color="muted">{t('auth.chooseNameIntro')}</AppText>
      <DisplayNameField autoFocus {...form.field('displayName')} />
    </FormScreen>
  );
}
