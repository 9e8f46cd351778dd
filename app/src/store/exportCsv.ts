import type { Entry } from '@spotting/core/entry/entry';
import { writeLogbook } from '@spotting/core/transfer/writeLogbook';
import { catalog } from '@spotting/data/catalog';
import { t } from '../i18n/t';
import { shareCsv } from '../services/transfer/csvFiles';
import { runInSlices } from '../utils/runInSlices';
import { runTask } from './taskStore';

/** Hands over the entries as a CSV file, unless Cancel stops it. */
export async function exportCsv(name: string, entries: readonly Entry[]): Promise<void> {
  const text = await runTask({ name: 'exportCsv', label: t('share.writing') }, (report) =>
    runInSlices(writeLogbook(entries, catalog), report),
  );
  if (text) await shareCsv(name, text);
}
