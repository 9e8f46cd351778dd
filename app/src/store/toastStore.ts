import { create } from 'zustand';
import { explainError } from '../api/explainError';
import type { Tone } from '../theme/palettes';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast?: Toast;
  /** Set by the header on show, whose buttons a toast must leave within reach. */
  place: 'overTitle' | 'besideBack' | 'belowHeader';
}

const BRIEF_MS = 3500;
const LONG_MS = 8000;

export const useToastStore = create<ToastState>(() => ({ place: 'overTitle' }));

let timer: ReturnType<typeof setTimeout> | undefined;

const staysLong = ({ action, tone }: Toast) => action !== undefined || tone === 'error';

export function dismissToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: undefined });
}

/** Replaces the toast on show. Errors and toasts with an action stay longer. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, staysLong(toast) ? LONG_MS : BRIEF_MS);
  useToastStore.setState({ toast });
}

/** For news that the user did not ask for. It never takes an Undo or an error away. */
export function showToastIfFree(toast: Toast): void {
  const shown = useToastStore.getState().toast;
  if (!shown || !staysLong(shown)) showToast(toast);
}

/** For `.catch(showError)`. */
export const showError = (error: unknown): void =>
  showToast({ tone: 'error', message: explainError(error) });
