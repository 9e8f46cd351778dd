import { entryOf } from '@spotting/core/entry/entry';
import { expect, onTestFinished, test } from 'vitest';
import { openLogbook } from '../../app/src/services/logbook/openLogbook';
import { memoryPhotoFiles } from '../support/memoryPhotoFiles';
import { MemoryStorage } from '../support/memoryStorage';
import { nodeHost } from '../support/nodeHost';
import { releasedOpenLogbook } from './releasedPhone';
import { releases, serveRelease } from './releases';
import { serverAnswers } from './serverAnswers';

const byId = (entries: any[]) => Object.fromEntries(entries.map((entry) => [entry.id, entry]));

const cases = releases().flatMap((release) => [
  { ...release, app: 'upgraded' },
  { ...release, app: 'left as it was' },
]);

test.for(cases)('what $version stored opens whole and syncs on, its app $app', async (release) => {
  const { url, owner, close } = await serveRelease(release.version);
  onTestFinished(close);
  expect(await serverAnswers(owner)).toMatchObject(release.expected.server);

  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(release.phone.values)) await storage.set(key, value);
  const files = Object.entries(release.phone.photos).map(
    ([name, base64]) => [name, new Uint8Array(Buffer.from(base64, 'base64'))] as const,
  );
  const host = nodeHost(url, owner, { storage, photoFiles: memoryPhotoFiles(new Map(files)) });
  const open =
    release.app === 'upgraded' ? openLogbook : await releasedOpenLogbook(release.version);
  const phone = await open(host, owner.id);
  expect(byId(phone.logbook.filter())).toMatchObject(byId(release.expected.records));
  expect(phone.syncStatus()).toMatchObject({ waitingEntries: 2, waitingPhotos: 1 });

  const { cursor, mark } = JSON.parse(
    release.phone.values[`logbook/${owner.id}/position`],
  ).contents;
  const { body } = await owner.get(`/sync?since=${cursor}&mark=${mark}`);
  expect([body.entries, body.reset]).toEqual([[], undefined]);
  await phone.engine!.syncNow();
  expect(phone.syncStatus().state).toBe('backedUp');
  const after = await serverAnswers(owner);
  expect(byId(after.entries)).toMatchObject(byId(release.expected.records.map(entryOf)));
  const originals = Object.values(release.phone.photos);
  const unsent = release.expected.records.flatMap((record: any) => record.unsentPhotoIds ?? []);
  for (const id of unsent) expect(originals).toContain(after.photos[id]);
});
