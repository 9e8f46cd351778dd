import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '../../theme/tokens';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/**
 * Whether a press should act. The second tap of a double tap does not, whichever control has come
 * under the finger by then. It goes by the touches' own times, so a busy app is no excuse.
 */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  // A screen reader's or a keyboard's press has no place.
  if (!event?.nativeEvent?.pageY) return true;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isSecond =
    timestamp - last.timestamp < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius;
  if (!isSecond) last = { pageX, pageY, timestamp };
  return !isSecond;
}
