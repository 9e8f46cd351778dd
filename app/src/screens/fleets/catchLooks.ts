import type { CatchState } from '@spotting/core/fleets/progress';
import type { IconName } from '../../components/basics/Icon';
import { KIND_LOOKS } from '../../components/entries/kindLooks';
import type { Tone } from '../../theme/palettes';

/** Each state has a glyph too, so that colour is never the only cue. */
export const CATCH_LOOKS: Record<CatchState, { icon: IconName; tone: Tone }> = {
  ...KIND_LOOKS,
  both: { icon: 'check-double', tone: 'accent' },
  unseen: { icon: 'minus', tone: 'neutral' },
};
