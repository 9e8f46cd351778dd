import type { Entry } from '@spotting/core/entry/entry';
import type { ReadRow } from '@spotting/core/transfer/row/rowReader';
import { readLogbook, runToEnd } from '@spotting/core/transfer/readLogbook';
import type { ImportChoices, ImportSources } from '@spotting/core/transfer/source';
import { builtInLookup } from '../../builtInLookup';
import { catalog } from '../../catalog';

const aircraft = builtInLookup();
export const now = Date.parse('2026-06-01T00:00:00Z');

/** Reads a logbook against the real tables. */
export function readText(text: string, choices?: ImportChoices, more?: Partial<ImportSources>) {
  const reading = runToEnd(readLogbook(text, { catalog, aircraft, now, ...more }, choices));
  return { ...reading, entries: reading.rows.map((row) => row.fields) };
}

/** The entries that an import of these rows leaves, with `edit` made to each afterwards. */
export const loggedFrom = (rows: ReadRow[], edit?: Partial<Entry>) =>
  rows.map(({ fields, registrationKey }, at) => ({
    ...fields,
    registrationKey,
    id: `entry-${at}`,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: edit ? '2026-01-02T00:00:00Z' : '2026-01-01T00:00:00Z',
    ...edit,
  }));
