import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import StateCard from './StateCard';

export default function SignInNeeded({ title }: { title: string }) {
  const navigation = useNavigation();
  const action = { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
  return <StateCard icon="user" title={title} action={action} />;
}
