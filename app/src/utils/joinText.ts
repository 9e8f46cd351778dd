/** A falsy piece is left out, so that `count && words` can be passed as it is. */
type Piece = string | false | 0 | undefined;

/** "Airbus A319 · British Airways". */
export const joinParts = (...parts: Piece[]): string => parts.filter(Boolean).join(' · ');

export const joinSentences = (...sentences: Piece[]): string => sentences.filter(Boolean).join(' ');
