import type { CatchState } from '@spotting/core/fleets/progress';
import type { IconName } from '../../components/basics/Icon';
import type { Tone } from '../../theme/palettes';

/** Each state has a glyph too, so that colour is never the only cue. */
export const CATCH_LOOKS: Record<CatchState, { icon: IconName; tone: Tone }> = {
  spotted: { icon: 'binoculars', tone: 'success' },
  flown: { icon: 'plane', tone: 'info' },
  both: { icon: 'check-double', tone: 'accent' },
  unseen: { icon: 'minus', tone: 'neutral' },
};
