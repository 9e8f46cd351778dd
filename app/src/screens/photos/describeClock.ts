import type { CameraClock } from '@spotting/core/photos/matchPhotos';
import { t } from '../../i18n/t';

const HOUR = 60;
const DAY = 24 * HOUR;

/** "Canon EOS R7 is 1 h 7 min ahead." */
export function describeShift(camera: string | undefined, shiftMinutes: number): string {
  const name = camera ?? t('photos.theCamera');
  const size = Math.abs(shiftMinutes);
  if (size === 0) return t('photos.clockRight', { name });
  const parts = [
    size >= DAY && t('photos.days', { count: Math.floor(size / DAY) }),
    size % DAY >= HOUR && t('photos.hours', { count: Math.floor((size % DAY) / HOUR) }),
    size % HOUR > 0 && t('photos.minutes', { count: size % HOUR }),
  ];
  const amount = parts.filter(Boolean).join(' ');
  return t(shiftMinutes < 0 ? 'photos.clockAhead' : 'photos.clockBehind', { name, amount });
}

export function describeClock({ camera, shiftMinutes, source, isSure }: CameraClock): string {
  if (source === 'asSet') return t('photos.clockAsSet', { name: camera ?? t('photos.theCamera') });
  const why = t(isSure ? `photos.clockSource.${source}` : 'photos.clockUnsure');
  return `${describeShift(camera, shiftMinutes)} ${why}`;
}
