import { create } from 'zustand';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const usePreferences = create<{ theme: ThemeChoice }>(() => ({ theme: 'dark' }));
