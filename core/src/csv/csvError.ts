/** A file that cannot be read at all. The message names the cause and what to do about it. */
export class CsvError extends Error {
  override name = 'CsvError';
}

export const HOW_TO_SAVE =
  'Open it in your spreadsheet program and choose Save As or Export, then "CSV UTF-8".';
