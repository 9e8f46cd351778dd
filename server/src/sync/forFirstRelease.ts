import type { Entry } from '@spotting/core/entry/entry';
import type { PushResult } from '@spotting/core/wire/sync';

// 0.1.0 takes a plus only between two digits.
const NEWER_PLUS = /(?<!\d)\+|\+(?!\d)/g;

// A space sorts before the plus, so this spelling loses the tie if the phone sends it back.
const respelled = (entry: Entry): Entry => ({
  ...entry,
  registrationRaw: entry.registrationRaw.replace(NEWER_PLUS, ' '),
});

/** A 0.1.0 phone rejects a whole reply that holds `BB+237`, and would then never sync again. */
export const forFirstRelease = (result: PushResult): PushResult => ({
  ...result,
  entry: result.entry && respelled(result.entry),
  conflict: result.conflict && respelled(result.conflict),
});
