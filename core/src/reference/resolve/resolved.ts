/** What a name stands for. A guess is to be offered or marked, never filled in silence. */
export interface Resolved {
  code: string;
  isGuess?: boolean;
  /** The IATA code that it was named by, which may have meant something else at the time. */
  iata?: string;
}

/** `Ryanair (FR/RYR)` as its name and its codes. */
export function nameAndCodes(text: string): { name: string; codes: string[] } {
  const [, name = text, codes = ''] = /^(.*)\(([A-Z0-9/ ]*)\)$/i.exec(text) ?? [];
  return { name: name.trim(), codes: codes.toUpperCase().match(/[A-Z0-9]+/g) ?? [] };
}
