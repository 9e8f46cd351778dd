import { arcBetween, arcSegments } from '@spotting/core/map/greatCircle';
import type { Position } from '@spotting/core/map/sphere';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker,
  type Region,
} from 'react-native-maps';
import StatusTag from '../../components/status/StatusTag';
import { mapProvider } from '../../services/map/mapProvider';
import { usePalette, useScheme } from '../../theme/themedStyles';
import { arcWidth, type Camera, type CanvasProps } from './canvasProps';
import type { MapLabel } from './mapLabels';

/** A region that reaches past a pole, or all the way round, is not valid. */
const MAX_SPAN = 170;
const CENTRED = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

const positionOf = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

const regionOf = (camera: Camera): Region => ({
  ...coordinateOf(camera),
  latitudeDelta: Math.min(camera.span / 2, 90 - Math.abs(camera.lat)),
  longitudeDelta: Math.min(camera.span, MAX_SPAN),
});

interface RouteLinesProps {
  from: Position;
  to: Position;
  width: number;
}

// Airports are the same objects from one render to the next, so an arc is sampled only once.
const RouteLines = memo(function RouteLines({ from, to, width }: RouteLinesProps) {
  const color = usePalette().fleet.flown.ink;
  return arcSegments(arcBetween(from, to)).map((line, index) => (
    <Polyline
      key={index}
      coordinates={line.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={width}
    />
  ));
});

/** Google's map would copy the view on every frame, so it is told to copy it once it has a size. */
function LabelMarker({ label }: { label: MapLabel }) {
  const marker = useRef<MapMarker>(null);
  return (
    <Marker
      ref={marker}
      coordinate={coordinateOf(label)}
      anchor={CENTRED}
      title={label.spoken}
      tracksViewChanges={false}
    >
      <View onLayout={() => marker.current?.redraw()}>
        <StatusTag tone="info" label={label.text} />
      </View>
    </Marker>
  );
}

export default function MapCanvas(props: CanvasProps) {
  const { camera, routes, labels, locations, onAreaChange, onPressLocation, onPress, onLongPress } =
    props;
  const map = useRef<MapView>(null);
  const palette = usePalette();
  const scheme = useScheme();
  const [isReady, setIsReady] = useState(false);
  const [lastRegion, setLastRegion] = useState<Region>();

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionOf(camera));
  }, [camera, isReady]);

  const reportArea = (region: Region) => {
    const { latitudeDelta, longitudeDelta } = region;
    setLastRegion(region);
    // Across the antimeridian, east minus west is negative.
    const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    onAreaChange({ ...positionOf(region), radius: Math.hypot(latitudeDelta, width) / 2 });
  };

  return (
    <MapView
      // Android reads the map's style only when it is made.
      key={scheme}
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      provider={mapProvider() === 'google' ? PROVIDER_GOOGLE : undefined}
      initialRegion={lastRegion ?? regionOf(camera)}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportArea}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress(positionOf(coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress(positionOf(nativeEvent.coordinate))}
    >
      {routes.map(
        ({ key, from, to }) =>
          from.icao !== to.icao && (
            <RouteLines key={key} from={from} to={to} width={arcWidth(routes.length)} />
          ),
      )}
      {labels.map((label) => (
        <LabelMarker key={`${label.key} ${label.text} ${scheme}`} label={label} />
      ))}
      {locations.map((location) => (
        <Marker
          key={location.id}
          coordinate={coordinateOf(location)}
          pinColor={palette.accent}
          zIndex={1}
          accessibilityLabel={location.name}
          onPress={() => onPressLocation(location)}
        />
      ))}
    </MapView>
  );
}
