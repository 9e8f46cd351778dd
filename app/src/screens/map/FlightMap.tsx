import type { MapArea } from '@spotting/core/map/flownRoutes';
import type { Position } from '@spotting/core/map/sphere';
import type { SpottingLocation } from '@spotting/core/wire/locations';
import { catalog } from '@spotting/data/catalog';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Notice from '../../components/status/Notice';
import { useLocationsAround } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { useHomeAirport } from '../../store/homeAirportStore';
import { space } from '../../theme/tokens';
import LocationSheet from '../locations/LocationSheet';
import NewLocationSheet from '../locations/NewLocationSheet';
import MapButton from './MapButton';
import MapCanvas from './MapCanvas';
import { mapLabels } from './mapLabels';
import { useCamera } from './useCamera';
import { useMapRoutes } from './useMapRoutes';

const NO_LOCATIONS: SpottingLocation[] = [];

function routeSummary(shown: number, count: number): string {
  if (count === 0) return t('map.noRoutes');
  return shown < count ? t('map.someRoutes', { shown, count }) : t('map.routes', { count });
}

export default function FlightMap() {
  const home = catalog.airport(useHomeAirport() ?? '');
  const { camera, centre } = useCamera(home);
  const [area, setArea] = useState<MapArea>({ ...camera, radius: camera.span });
  const { drawn, total } = useMapRoutes(area);
  const labels = useMemo(() => mapLabels(drawn, home, area), [drawn, home, area]);
  const { locations = NO_LOCATIONS, error, isOffline, retry } = useLocationsAround(area);
  const [openId, setOpenId] = useState<string>();
  const [newPlace, setNewPlace] = useState<Position>();
  const open = locations.find(({ id }) => id === openId);
  const closeNewPlace = () => setNewPlace(undefined);

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          camera={camera}
          routes={drawn}
          labels={labels}
          locations={locations}
          onAreaChange={setArea}
          onPressLocation={setOpenId}
          onLongPress={setNewPlace}
        />
        {(isOffline || error) && (
          <Notice
            tone={isOffline ? 'neutral' : 'error'}
            message={t(isOffline ? 'locations.offline' : 'map.pinsFailed')}
            action={{ label: t('common.retry'), onPress: retry }}
            style={styles.notice}
          />
        )}
        <MapButton icon="crosshairs" label={t('map.centre')} place={0} onPress={centre} />
        <MapButton
          icon="map-marker-alt"
          label={t('map.addHere')}
          place={1}
          onPress={() => setNewPlace(area)}
        />
      </View>
      <AppText variant="meta" color="muted" center style={styles.summary}>
        {routeSummary(drawn.length, total)} {t('map.hint')}
      </AppText>
      {open && <LocationSheet location={open} onClose={() => setOpenId(undefined)} />}
      {newPlace && <NewLocationSheet position={newPlace} onClose={closeNewPlace} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  notice: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  summary: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
