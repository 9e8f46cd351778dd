import { useEffect, useRef, type ComponentProps, type MouseEvent, type PointerEvent } from 'react';
import type { Point } from './viewport';

const LONG_PRESS_MS = 500;
/** A finger that is held still wanders about this many pixels. */
const SLOP = 8;
const WHEEL_PIXELS_PER_DOUBLING = 250;

interface Handlers {
  onMove: (from: Point, to: Point, zoomFactor: number) => void;
  onPress: (at: Point) => void;
  onLongPress: (at: Point) => void;
}

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

function pointOf({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Drag, pinch, wheel, tap and long press, with a mouse or with fingers. */
export function usePointerGestures({
  onMove,
  onPress,
  onLongPress,
}: Handlers): ComponentProps<'div'> {
  const pointers = useRef(new Map<number, Point>());
  const phase = useRef<'held' | 'moving' | 'longPressed'>('held');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function release({ pointerId }: PointerEvent) {
    clearTimeout(timer.current);
    pointers.current.delete(pointerId);
  }

  return {
    onPointerDown(event) {
      if (event.button !== 0) return;
      const at = pointOf(event);
      clearTimeout(timer.current);
      pointers.current.set(event.pointerId, at);
      phase.current = pointers.current.size > 1 ? 'moving' : 'held';
      if (phase.current === 'moving') return;
      timer.current = setTimeout(() => {
        phase.current = 'longPressed';
        pointers.current.clear();
        onLongPress(at);
      }, LONG_PRESS_MS);
    },
    onPointerMove(event) {
      const from = pointers.current.get(event.pointerId);
      const to = pointOf(event);
      if (!from || (phase.current === 'held' && distance(from, to) < SLOP)) return;
      clearTimeout(timer.current);
      phase.current = 'moving';
      // Only now, since a captured pointer cannot click a pin.
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.set(event.pointerId, to);
      const other = [...pointers.current.values()].find((point) => point !== to);
      onMove(from, to, (other && distance(to, other) / distance(from, other)) || 1);
    },
    onClick(event) {
      if (phase.current === 'held') onPress(pointOf(event));
    },
    onPointerUp: release,
    onPointerCancel: release,
    onPointerLeave: release,
    onWheel(event) {
      const at = pointOf(event);
      onMove(at, at, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING));
    },
    onContextMenu: (event) => event.preventDefault(),
    onTouchEnd(event) {
      // The lifted finger would otherwise click the sheet that has just opened under it.
      if (phase.current === 'longPressed' && event.cancelable) event.preventDefault();
    },
  };
}
