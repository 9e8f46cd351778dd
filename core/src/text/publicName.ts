import type { ZodString } from 'zod';

/** What draws nothing. The last is the blank Braille cell, which Unicode counts as a symbol. */
const UNSEEN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** Joiners, variation selectors and flag tags, without which Persian or an emoji is misspelt. */
const SHAPERS = /\u200c|\u200d|[\ufe00-\ufe0f]|[\u{e0020}-\u{e007f}]|[\u{e0100}-\u{e01ef}]/gu;
const INK = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** A name as it reads, so that two which differ only by zero-width characters are equal. */
export const visibleText = (name: string): string => name.replace(UNSEEN, '').trim();

function isPlain(name: string): boolean {
  const unshaped = name.replace(SHAPERS, '').trim();
  return INK.test(unshaped) && visibleText(unshaped) === unshaped;
}

/** For a name that others will see: refuses one that is blank, hides text or reverses it. */
export const publicName = (schema: ZodString, shortest: number, message: string) =>
  schema.refine((name) => isPlain(name) && visibleText(name).length >= shortest, message);
