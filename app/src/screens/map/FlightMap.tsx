import { routesAt, type FlownRoute, type MapArea } from '@spotting/core/map/flownRoutes';
import type { Position } from '@spotting/core/map/sphere';
import type { SpottingLocation } from '@spotting/core/wire/locations';
import { catalog } from '@spotting/data/catalog';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Sheet from '../../components/overlays/Sheet';
import { useLocationsAround } from '../../hooks/useLocations';
import { t } from '../../i18n/t';
import { useHomeAirport } from '../../store/homeAirportStore';
import { space } from '../../theme/tokens';
import LocationCard from '../locations/LocationCard';
import LocationSheet from '../locations/LocationSheet';
import PlaceSheet from '../locations/PlaceSheet';
import MapButton from './MapButton';
import MapCanvas from './MapCanvas';
import { describeRoute, mapLabels } from './mapLabels';
import MapNotice from './MapNotice';
import { areWithin, degreesHigh } from './nearness';
import PinsNotice from './PinsNotice';
import { useCamera } from './useCamera';
import { useMapRoutes } from './useMapRoutes';

const NO_LOCATIONS: SpottingLocation[] = [];
const PIN = { width: 1 / 8, height: 1 / 8 };
const THUMB_REACH = 1 / 18;
const MAX_ROUTES_TOLD = 3;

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
  const pins = useLocationsAround(area);
  const locations = pins.data ?? NO_LOCATIONS;

  const [tappedRoutes, setTappedRoutes] = useState<FlownRoute[]>([]);
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const [moving, setMoving] = useState<SpottingLocation>();
  const [newPlace, setNewPlace] = useState<Position>();
  const tapped = locations.filter(({ id }) => tappedIds.includes(id));
  const open = tapped.length === 1 ? tapped[0] : undefined;
  const closePins = () => setTappedIds([]);

  // A pin may be hiding others, so a tap takes all that lie under it.
  const tapPin = (pin: SpottingLocation) =>
    setTappedIds(locations.filter((it) => areWithin(PIN, pin, it, area)).map(({ id }) => id));
  const tapMap = (place: Position) => {
    const radius = degreesHigh(THUMB_REACH, place, area);
    setTappedRoutes(routesAt(drawn, { ...place, radius }).slice(0, MAX_ROUTES_TOLD));
  };
  const startMoving = () => {
    setMoving(open);
    closePins();
  };
  const stopPlacing = () => {
    setNewPlace(undefined);
    setMoving(undefined);
  };

  return (
    <>
      <View style={styles.map}>
        <MapCanvas
          camera={camera}
          routes={drawn}
          labels={labels}
          locations={locations}
          onAreaChange={setArea}
          onPressLocation={tapPin}
          onPress={tapMap}
          onLongPress={setNewPlace}
        />
        {moving ? (
          <MapNotice
            message={t('map.moving', { name: moving.name })}
            action={{ label: t('common.cancel'), onPress: stopPlacing }}
          />
        ) : tappedRoutes.length > 0 ? (
          <MapNotice
            icon="plane"
            message={tappedRoutes.map(describeRoute).join('\n')}
            onDismiss={() => setTappedRoutes([])}
          />
        ) : (
          <PinsNotice {...pins} />
        )}
        <MapButton icon="crosshairs" label={t('map.centre')} place={0} onPress={centre} />
        <MapButton
          icon="map-marker-alt"
          label={t(moving ? 'map.moveHere' : 'map.addHere')}
          place={1}
          onPress={() => setNewPlace(area)}
        />
      </View>
      <AppText variant="meta" color="muted" center style={styles.summary}>
        {routeSummary(drawn.length, total)} {t('map.hint')}
      </AppText>
      <Sheet visible={tapped.length > 1} title={t('map.choosePin')} onClose={closePins}>
        {tapped.map((it) => (
          <LocationCard key={it.id} location={it} onPress={() => setTappedIds([it.id])} />
        ))}
      </Sheet>
      {open && <LocationSheet location={open} onMove={startMoving} onClose={closePins} />}
      {newPlace && <PlaceSheet position={newPlace} existing={moving} onClose={stopPlacing} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  summary: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
