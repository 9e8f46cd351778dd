import type { FlownRoute } from '@spotting/core/map/flownRoutes';
import { arcSegments } from '@spotting/core/map/greatCircle';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { usePalette } from '../../../theme/themedStyles';
import { arcWidth } from '../canvasProps';
import { describeRoute } from '../mapLabels';
import { WORLD, worldPointOf } from './viewport';

/** A script of its own, run when the map first opens. Arcs and pins do not wait for it. */
const loadOutline = async () => (await import('./worldOutline')).worldOutline(WORLD);

const RoutePath = memo(function RoutePath({ route }: { route: FlownRoute }) {
  const lines = arcSegments(route.arc).map((line) =>
    line.map(worldPointOf).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`),
  );
  const d = lines.map((points) => `M${points.join('L')}`).join('');
  return (
    <path role="img" aria-label={describeRoute(route)} d={d} vectorEffect="non-scaling-stroke" />
  );
});

/** The land and the arcs, in world units. Moving the map does not draw them again. */
export default memo(function WorldShapes({ routes }: { routes: readonly FlownRoute[] }) {
  const palette = usePalette();
  const { data: outline } = useQuery({
    queryKey: ['worldOutline'],
    queryFn: loadOutline,
    staleTime: Infinity,
  });
  return (
    <>
      <path
        data-testid="land"
        d={outline}
        fill={palette.map.land}
        stroke={palette.map.border}
        vectorEffect="non-scaling-stroke"
      />
      <g fill="none" stroke={palette.fleet.flown.ink} strokeWidth={arcWidth(routes.length)}>
        {routes.map(
          (route) =>
            route.from.icao !== route.to.icao && <RoutePath key={route.key} route={route} />,
        )}
      </g>
    </>
  );
});
