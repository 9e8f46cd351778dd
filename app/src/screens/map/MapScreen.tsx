import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ProLocked from '../../components/status/ProLocked';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { mapProvider } from '../../services/map/mapProvider';
import { useIsPro } from '../../store/sessionStore';
import FlightMap from './FlightMap';

export default function MapScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const list = { label: t('locations.title'), onPress: () => navigation.navigate('Locations') };

  if (isPro && mapProvider()) {
    return (
      <Screen title={t('tabs.Map')} actions={<IconButton icon="list" {...list} />} scroll={false}>
        <FlightMap />
      </Screen>
    );
  }
  return (
    <Screen title={t('tabs.Map')}>
      {isPro ? (
        <StateCard
          icon="map"
          tone="neutral"
          title={t('map.noKey')}
          message={t('map.noKeyDetail')}
        />
      ) : (
        <ProLocked title={t('map.locked')} message={t('map.lockedDetail')} />
      )}
      <Button variant="secondary" icon="binoculars" {...list} />
    </Screen>
  );
}
