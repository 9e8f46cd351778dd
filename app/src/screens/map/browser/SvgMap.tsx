import type { Position } from '@spotting/core/map/sphere';
import { useEffect, useState, type CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/basics/Icon';
import StatusTag from '../../../components/status/StatusTag';
import Touchable from '../../../components/controls/Touchable';
import { t } from '../../../i18n/t';
import { size as sizes } from '../../../theme/tokens';
import type { CanvasProps } from '../canvasProps';
import MapButton from '../MapButton';
import { usePointerGestures } from './usePointerGestures';
import {
  areaOf,
  middleOf,
  moved,
  pixelOf,
  positionAt,
  viewportOf,
  type Point,
  type Size,
} from './viewport';
import WorldShapes from './WorldShapes';

const AT_REST_MS = 200;
const SURFACE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
const LABEL: CSSProperties = { position: 'absolute', transform: 'translate(-50%, -50%)' };
// The words hang below their place, clear of the pins that stand on it.
const HANGING: CSSProperties = { transform: 'translateY(60%)' };

export default function SvgMap({ size, ...props }: CanvasProps & { size: Size }) {
  const { camera, routes, labels, locations, onAreaChange, onPressLocation, onPress, onLongPress } =
    props;
  const [shown, setShown] = useState({ camera, view: viewportOf(camera, size) });
  if (shown.camera !== camera) setShown({ camera, view: viewportOf(camera, size) });
  const { view } = shown;

  useEffect(() => {
    const timer = setTimeout(() => onAreaChange(areaOf(view, size)), AT_REST_MS);
    return () => clearTimeout(timer);
  }, [view, size, onAreaChange]);

  const move = (from: Point, to: Point, factor: number) =>
    setShown((last) => ({ ...last, view: moved(last.view, size, from, to, factor) }));
  const gestures = usePointerGestures({
    onMove: move,
    onPress: (pixel) => onPress(positionAt(pixel, view, size)),
    onLongPress: (pixel) => onLongPress(positionAt(pixel, view, size)),
  });
  const middle = middleOf(size);
  const zoomBy = (factor: number) => () => move(middle, middle, factor);

  const onScreen = <Place extends Position>(places: readonly Place[]) =>
    places.flatMap((place) => {
      const { x, y } = pixelOf(place, view, size);
      const isInside = x >= 0 && x <= size.width && y >= 0 && y <= size.height;
      return isInside ? [{ place, at: { left: x, top: y } }] : [];
    });

  const transform = `translate(${middle.x} ${middle.y}) scale(${view.zoom}) translate(${-view.x} ${-view.y})`;
  return (
    <>
      <div role="group" aria-label={t('map.canvas')} style={SURFACE} {...gestures}>
        {/* Taps are matched to arcs by position, so the browser need not test every path. */}
        <svg {...size} pointerEvents="none">
          <g transform={transform}>
            <WorldShapes routes={routes} />
          </g>
        </svg>
        {onScreen(labels).map(({ place: { key, text, spoken }, at }) => (
          <div key={key} role="img" aria-label={spoken} style={{ ...LABEL, ...at }}>
            <div style={HANGING}>
              <StatusTag tone="info" label={text} />
            </div>
          </div>
        ))}
        {onScreen(locations).map(({ place, at }) => (
          <Touchable
            key={place.id}
            aria-label={place.name}
            onPress={() => onPressLocation(place)}
            style={[styles.pin, at]}
          >
            <Icon name="map-marker-alt" size={28} color="accent" />
          </Touchable>
        ))}
      </div>
      <MapButton icon="plus" label={t('map.zoomIn')} place={3} onPress={zoomBy(2)} />
      <MapButton icon="minus" label={t('map.zoomOut')} place={2} onPress={zoomBy(1 / 2)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The pin's tip is on its place.
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -sizes.touch / 2,
    marginTop: -sizes.touch,
  },
});
