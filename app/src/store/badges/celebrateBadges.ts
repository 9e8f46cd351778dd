import type { BadgeDef } from '@spotting/core/wire/badges';
import { t } from '../../i18n/t';
import { vibrate } from '../../services/haptics/vibrate';
import { showToast, useToastStore } from '../toastStore';

/** Lets the save's own haptic and toast come first. */
const AFTER_SAVE_MS = 600;

let waiting: BadgeDef[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function announce(): void {
  const news = t('badges.won', { count: waiting.length, title: waiting[0]?.title ?? '' });
  waiting = [];
  vibrate('Success');
  // Joins the toast on show, so that its Undo is not taken away.
  const { toast } = useToastStore.getState();
  showToast(toast ? { ...toast, message: `${toast.message}\n${news}` } : { message: news });
}

/** One haptic and one toast, however many badges a save or an import earned. */
export function celebrateBadges(won: BadgeDef[]): void {
  clearTimeout(timer);
  timer = setTimeout(announce, AFTER_SAVE_MS);
  waiting.push(...won);
}
