/** Designators that people also write for a whole family, and the other members of it. */
const FAMILIES: Record<string, RegExp | undefined> = {
  B737: /^B(?:73\d|3[789X]M)$/,
  A319: /^A19N$/,
  A320: /^A20N$/,
  A321: /^A21N$/,
  A306: /^A30B$/,
  E170: /^E75[LS]$/,
  E75L: /^E75S$/,
  E190: /^E(?:195|29[05])$/,
  E195: /^E295$/,
  AT72: /^AT7\d$/,
  C130: /^C30J$/,
  F35: /^VF35$/,
  C182: /^C82[RST]$/,
  P28A: /^P28[B-U]$/,
};

export const namesFamily = (code: string): boolean => code in FAMILIES;

/** Whether someone who wrote the type `named` may have meant `listed`, as `A320` may an A320neo. */
export const mayMean = (named: string, listed: string): boolean =>
  named === listed || (FAMILIES[named]?.test(listed) ?? false);
