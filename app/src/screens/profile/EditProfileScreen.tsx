import { profileChangeSchema } from '@spotting/core/wire/accounts';
import { useEffect, useState } from 'react';
import SubmitButton from '../../components/controls/SubmitButton';
import DisplayNameField from '../../components/fields/DisplayNameField';
import FormScreen from '../../components/layout/FormScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { changeProfile, useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import EmailRow from './EmailRow';

export default function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const displayName = useSession(({ user }) => user?.displayName ?? '');
  const [saved, setSaved] = useState(false);
  const form = useForm({ displayName }, profileChangeSchema, async (change) => {
    await changeProfile(change);
    showToast({ message: t('profile.saved') });
    setSaved(true);
  });

  useDiscardGuard(!saved && form.values.displayName !== displayName, t('profile.discard'));

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <FormScreen
      title={t('profile.edit')}
      footer={<SubmitButton label={t('common.save')} form={form} />}
    >
      <DisplayNameField {...form.field('displayName')} />
      <EmailRow />
    </FormScreen>
  );
}
