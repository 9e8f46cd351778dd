import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { useMustConfirmEmail } from '../../store/sessionStore';
import Notice from './Notice';

export default function ConfirmEmailNotice() {
  const navigation = useNavigation();
  if (!useMustConfirmEmail()) return null;
  return (
    <Notice
      tone="accent"
      icon="envelope"
      message={t('account.confirm.needed')}
      action={{ label: t('account.confirm'), onPress: () => navigation.navigate('ConfirmEmail') }}
    />
  );
}
