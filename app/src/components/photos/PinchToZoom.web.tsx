import { useState, type CSSProperties, type ReactNode, type TouchEvent } from 'react';
import { MAX_ZOOM } from './zoomLimit';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
const FRAME: CSSProperties = { ...FILL, overflow: 'hidden', touchAction: 'pan-x' };
const AT_REST: CSSProperties = { ...FILL, transformOrigin: '0 0', transition: 'transform 0.3s' };

/** The point between two fingers, and how far apart they are. */
function gripOf({ touches, currentTarget }: TouchEvent) {
  const [a, b] = Array.from(touches);
  if (!a || !b) return undefined;
  const { left, top } = currentTarget.getBoundingClientRect();
  return {
    x: (a.clientX + b.clientX) / 2 - left,
    y: (a.clientY + b.clientY) / 2 - top,
    spread: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY),
  };
}

type Grip = NonNullable<ReturnType<typeof gripOf>>;

function zoomed({ from, to }: Record<'from' | 'to', Grip>): CSSProperties {
  const scale = Math.min(MAX_ZOOM, Math.max(1, to.spread / from.spread));
  const transform = `translate(${to.x - from.x * scale}px, ${to.y - from.y * scale}px) scale(${scale})`;
  return { ...AT_REST, transform, transition: 'none' };
}

/** The phone's pinch, on touch events: its two libraries would add a tenth to the first script. */
export default function PinchToZoom({ children }: { children: ReactNode }) {
  const [pinch, setPinch] = useState<Record<'from' | 'to', Grip>>();
  const follow = (event: TouchEvent) => {
    const to = gripOf(event);
    setPinch((last) => to && { from: last?.from ?? to, to });
  };
  return (
    <div
      style={FRAME}
      onTouchStart={follow}
      onTouchMove={follow}
      onTouchEnd={follow}
      onTouchCancel={follow}
    >
      <div style={pinch ? zoomed(pinch) : AT_REST}>{children}</div>
    </div>
  );
}
