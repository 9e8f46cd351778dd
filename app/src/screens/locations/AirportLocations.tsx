import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainError } from '../../api/explainError';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import StateCard from '../../components/status/StateCard';
import StatusTag from '../../components/status/StatusTag';
import { useLocations } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import CommunityRating from './CommunityRating';
import LocationSheet from './LocationSheet';

export default function AirportLocations({ airportIcao }: { airportIcao: string }) {
  const { locations, error, isOffline, retry } = useLocations({ airportIcao });
  const [openId, setOpenId] = useState<string>();

  if (!locations) {
    if (isOffline) return <ErrorState offline title={t('locations.offline')} onRetry={retry} />;
    return error ? <ErrorState message={explainError(error)} onRetry={retry} /> : <LoadingState />;
  }
  const open = locations.find(({ id }) => id === openId);
  return (
    <>
      {isOffline && <Notice tone="neutral" icon="wifi" message={t('locations.offline')} />}
      {locations.length === 0 && (
        <StateCard
          icon="binoculars"
          title={t('locations.none')}
          message={t('locations.noneDetail')}
        />
      )}
      {locations.map(({ id, name, avgRating, ratingCount, myRating }) => (
        <Card key={id} onPress={() => setOpenId(id)} style={styles.card}>
          <View style={styles.facts}>
            <AppText variant="strong">{name}</AppText>
            <CommunityRating avgRating={avgRating} ratingCount={ratingCount} />
          </View>
          {myRating && (
            <StatusTag tone="accent" label={t('locations.yours', { stars: myRating.stars })} />
          )}
        </Card>
      ))}
      {open && <LocationSheet location={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...row, gap: space.sm },
  facts: { flex: 1, gap: space.xs },
});
