import { z } from 'zod';
import { t } from '../../i18n/t';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { SIGNED_OUT_OWNER } from '../../services/logbook/logbook';
import type { OpenLogbook } from '../../services/logbook/openLogbook';
import { removePhotoFiles } from '../../services/photos/photoCleanup';
import { photoFiles } from '../../services/photos/photoFiles';
import { storedValue } from '../../services/storage/storedValue';
import { listNames } from '../../utils/listNames';
import { oneAtATime } from '../../utils/oneAtATime';
import { inform } from '../dialogStore';
import { onLogbookOpened, useLogbook } from '../logbookStore';

/** Android reads back no value over 2 MB, so a larger job is noted only this far. */
const MAX_NOTED = 5000;

const notedSchema = z.object({ id: z.string(), entryId: z.string(), name: z.string() });
type Noted = z.infer<typeof notedSchema>;

const journalOf = (open?: OpenLogbook) =>
  storedValue(`attaching:${open?.userId ?? SIGNED_OUT_OWNER}`, z.array(notedSchema));

/** Ends a job: frees the files of the photos that did not reach their entry, and lists those. */
async function settle(open: OpenLogbook | undefined, noted: readonly Noted[]): Promise<Noted[]> {
  const unattached = noted.filter(({ id, entryId }) => {
    const { photoIds = [], removedPhotoIds = [] } = open?.logbook.get(entryId) ?? {};
    return !photoIds.includes(id) && !removedPhotoIds.includes(id);
  });
  await removePhotoFiles(
    photoFiles,
    unattached.map(({ id }) => id),
  );
  await journalOf(open).erase();
  return unattached;
}

const inTurn = oneAtATime();

/** Notes what `work` is about to attach, so that the next launch can say what a kill left undone. */
export function withJournal(photos: readonly Noted[], work: () => Promise<void>): Promise<void> {
  const { open } = useLogbook.getState();
  return inTurn(async () => {
    await journalOf(open).write(z.array(notedSchema).parse(photos.slice(0, MAX_NOTED)));
    await work().finally(() => settle(open, photos));
  });
}

async function tellWhatWasInterrupted(open: OpenLogbook): Promise<void> {
  const noted = await journalOf(open).read();
  const names = noted ? (await settle(open, noted)).map(({ name }) => name) : [];
  if (names.length === 0) return;
  void inform({
    title: t('photos.interrupted', { count: names.length }),
    message: t('photos.interruptedHint', { names: listNames(names) }),
  });
}

onLogbookOpened((open) => {
  inTurn(() => tellWhatWasInterrupted(open)).catch(reportAs('check for interrupted photos'));
});
