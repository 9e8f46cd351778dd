import { z } from 'zod';
import { create } from 'zustand';
import { storedValue } from '../services/storage/storedValue';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES).default('dark'),
  /** The first launch's Sign-in has been answered or skipped. */
  welcomed: z.boolean().default(false),
  photosOnMobileData: z.boolean().default(false),
  /** Downloads every photo at full size, and not only those that are opened. */
  keepAllPhotos: z.boolean().default(false),
  /** A home airport that no account holds yet. `userId` is absent if it was chosen signed out. */
  unsentHome: z.object({ icao: z.string().nullable(), userId: z.string().optional() }).optional(),
});

type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS = preferencesSchema.parse({});
const stored = storedValue('preferences', preferencesSchema);

/** This phone's settings, whoever is signed in. */
export const usePreferences = create<Preferences>(() => DEFAULTS);

let changes: Partial<Preferences> = {};

export async function loadPreferences(): Promise<void> {
  usePreferences.setState({ ...(await stored.read()), ...changes });
}

/** Applies at once, and rejects if it could not be stored. */
export async function changePreferences(change: Partial<Preferences>): Promise<void> {
  changes = { ...changes, ...change };
  usePreferences.setState(change);
  // Read again, so that a failed read at launch never puts defaults over stored settings.
  const before = await stored.read();
  await stored.write({ ...DEFAULTS, ...before, ...changes });
}
