import { useNavigation } from '@react-navigation/native';
import type { useLocations } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { useSession } from '../../store/sessionStore';
import MapNotice from './MapNotice';

/** Says why the pins are missing or old, if they are. */
export default function PinsNotice({ error, isOffline, retry }: ReturnType<typeof useLocations>) {
  const navigation = useNavigation();
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  if (!isSignedIn) {
    const action = { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
    return <MapNotice tone="neutral" message={t('locations.signIn')} action={action} />;
  }
  if (!isOffline && !error) return null;
  return (
    <MapNotice
      tone={isOffline ? 'neutral' : 'error'}
      message={t(isOffline ? 'locations.offline' : 'map.pinsFailed')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
