import { useState } from 'react';
import { explainError } from '../../api/explainError';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import StateCard from '../../components/status/StateCard';
import { useLocations } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import LocationCard from './LocationCard';
import LocationSheet from './LocationSheet';

export default function AirportLocations({ airportIcao }: { airportIcao: string }) {
  const { data: locations, error, isOffline, retry } = useLocations({ airportIcao });
  const [openId, setOpenId] = useState<string>();

  if (!locations) {
    if (isOffline) return <ErrorState offline title={t('locations.offline')} onRetry={retry} />;
    return error ? <ErrorState message={explainError(error)} onRetry={retry} /> : <LoadingState />;
  }
  const open = locations.find(({ id }) => id === openId);
  return (
    <>
      {isOffline && <Notice tone="neutral" icon="wifi" message={t('locations.offline')} />}
      {error && !isOffline && (
        <Notice
          tone="error"
          message={explainError(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {locations.length === 0 && (
        <StateCard
          icon="binoculars"
          title={t('locations.none')}
          message={t('locations.noneDetail')}
        />
      )}
      {locations.map((location) => (
        <LocationCard
          key={location.id}
          location={location}
          onPress={() => setOpenId(location.id)}
        />
      ))}
      {open && <LocationSheet location={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
