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

function shapeOf(route: FlownRoute) {
  const lines = arcSegments(route.arc).map((line) =>
    line.map(worldPointOf).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`),
  );
  return { d: lines.map((points) => `M${points.join('L')}`).join(''), label: describeRoute(route) };
}

const shapes = new WeakMap<FlownRoute, ReturnType<typeof shapeOf>>();

/** Not a memoised component: React walks up the whole tree for each one that it skips. */
function routePath(route: FlownRoute) {
  const shape = shapes.get(route) ?? shapeOf(route);
  shapes.set(route, shape);
  return (
    <path
      key={route.key}
      role="img"
      aria-label={shape.label}
      d={shape.d}
      vectorEffect="non-scaling-stroke"
    />
  );
}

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
        {routes.filter(({ from, to }) => from.icao !== to.icao).map(routePath)}
      </g>
    </>
  );
});
