import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '../../theme/tokens';

/**
 * Covers the spot for a moment, so that the second click of a double click lands on nothing. In a
 * browser it would also move the focus or select text, which ignoring the press would not prevent.
 */
export function acceptTap(event: GestureResponderEvent | undefined): boolean {
  // A screen reader's or a keyboard's press has no place.
  if (!event?.nativeEvent?.pageY) return true;
  const { pageX, pageY } = event.nativeEvent;
  const { radius, withinMs } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer; user-select: none;
    left: ${pageX - radius}px; top: ${pageY - radius}px; padding: ${radius}px; border-radius: 50%;
    -webkit-tap-highlight-color: transparent`;
  cover.onmousedown = (press) => press.preventDefault();
  // A delay, since a duration would have the browser draw frame after frame until it ends.
  cover.animate([], { delay: withinMs }).onfinish = () => cover.remove();
  return true;
}
