import { useNavigation } from '@react-navigation/native';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { useSession } from '../../store/sessionStore';

export default function EmailRow() {
  const navigation = useNavigation();
  const { email, unconfirmedEmail } = useSession(({ user }) => user) ?? {};
  if (!email) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="envelope"
        label={t('account.email')}
        detail={unconfirmedEmail ? t('account.email.pending', { email: unconfirmedEmail }) : email}
        onPress={() => navigation.navigate(unconfirmedEmail ? 'ConfirmEmail' : 'ChangeEmail')}
      />
    </SettingsGroup>
  );
}
