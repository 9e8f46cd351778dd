import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import StateCard from './StateCard';

interface Props {
  title: string;
  /** What Pro would give here. */
  message: string;
}

export default function ProLocked({ title, message }: Props) {
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Paywall');
  return (
    <StateCard
      icon="lock"
      title={title}
      message={message}
      action={{ label: t('common.seePro'), icon: 'crown', onPress }}
    />
  );
}
