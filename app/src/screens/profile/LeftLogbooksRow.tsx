import { useNavigation } from '@react-navigation/native';
import SettingsRow from '../../components/layout/SettingsRow';
import { useLeftOwnerIds } from '../../hooks/useLeftOwnerIds';
import { t } from '../../i18n/t';

export default function LeftLogbooksRow() {
  const navigation = useNavigation();
  const { data: owners = [] } = useLeftOwnerIds();
  if (owners.length === 0) return null;
  return (
    <SettingsRow
      icon="book"
      label={t('left.open')}
      onPress={() => navigation.navigate('LeftLogbooks')}
    />
  );
}
