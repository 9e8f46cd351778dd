import { create } from 'zustand';
import type { Connectivity } from '../../services/sync/syncTriggers';
import { usePreferences } from '../preferencesStore';

/** What the system says. It is a hint: being online does not mean that the server can be reached. */
export const useNetwork = create<Connectivity>(() => ({ online: true, onMobileData: false }));

/** Whether photos that nobody is looking at have to wait for Wi-Fi, either way. */
export const photosMustWait = (): boolean =>
  useNetwork.getState().onMobileData && !usePreferences.getState().photosOnMobileData;
