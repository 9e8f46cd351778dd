/** `g euoa` gives `G-EUOA`. A fleet list's spellings hold only capitals, digits and hyphens. */
export const listedSpelling = (raw: string, separators = /[^A-Z0-9]+/): string =>
  raw.normalize('NFKC').toUpperCase().split(separators).filter(Boolean).join('-');
