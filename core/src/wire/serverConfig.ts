import { z } from 'zod';

/** What one server offers. The browser build is the same for every server, so it has to ask. */
export const serverConfigSchema = z.object({
  /** Whose purchases it takes. `local` is the simulated purchase, never offered in production. */
  stores: z.array(z.string()),
  /** Sign-ins besides e-mail: `google`, `apple`. */
  signInProviders: z.array(z.string()),
});
