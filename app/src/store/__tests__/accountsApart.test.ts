import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { launchWith, record, records } from '../../../test/logbookSetup';
import { answers, FREE_USER } from '../../../test/scriptedServer';
import { startDraft } from '../../services/editor/draft';
import { DraftShelf, readDrafts } from '../../services/editor/draftShelf';
import { readTracking } from '../../services/fleets/storedTracking';
import { keptBoard } from '../../services/live/keptBoard';
import { photoFiles } from '../../services/photos/photoFiles';
import { endQueuedSessions } from '../../services/session/endingSessions';
import { leftOwnerIds } from '../../services/session/leftLogbooks';
import { askAboutGoneAccount } from '../account/goneAccount';
import { followSession, releaseLeftLogbook } from '../activeLogbook';
import { useDialogStore } from '../dialogStore';
import { setFleetTracked } from '../fleets/trackedFleetStore';
import { getHomeAirport, setHomeAirport } from '../homeAirportStore';
import { usePaste } from '../import/pasteStore';
import {
  addEntries,
  deleteEntries,
  getRecentlyDeleted,
  getRoomForEntries,
  useLogbook,
} from '../logbookStore';
import { changePreferences } from '../preferencesStore';
import { signIn, signOut, useSession } from '../sessionStore';
import { useTaskFailures } from '../sync/syncTasks';
import { dismissToast } from '../toastStore';

jest.mock('../../api/connection', () => require('../../../test/scriptedServer'));

beforeEach(async () => {
  await launchWith('signedOut', []);
  await changePreferences({ unsentHome: undefined });
});
afterEach(dismissToast);

const currentId = () => useSession.getState().user?.id;
const registrations = () =>
  useLogbook
    .getState()
    .entries.map((one) => one.registrationRaw)
    .sort();
const draftIds = async (userId?: string) => (await readDrafts(userId)).map(({ id }) => id).sort();
const log = (entries = records(1)) =>
  addEntries(entries.map((entry) => ({ id: entry.id, fields: entry, photoIds: entry.photoIds })));

async function enter(id: string, details = {}) {
  const user = { ...FREE_USER, id, ...details };
  answers['POST /auth/signin'] = () => [200, { token: `token-of-${id}`, user }];
  await signIn({ method: 'email', email: 'any@example.com', password: 'any' });
  await followSession();
}

const leave = () => signOut().then(followSession);

async function keepDraft(id: string) {
  await (await DraftShelf.open(currentId())).keep(startDraft({ id, carried: {} }));
}

/** Resolves to the first question's words, having given these answers. */
async function loseAccount(...choices: string[]) {
  const messages: (string | undefined)[] = [];
  const stop = useDialogStore.subscribe(({ dialog }) => {
    if (!dialog) return;
    messages.push(dialog.message);
    dialog.answer(choices.shift());
  });
  useSession.setState({ status: 'accountGone', token: undefined });
  await askAboutGoneAccount().finally(stop);
  return messages[0];
}

it.each(['keep', 'erase'])(
  "a deleted account's bin is asked about, and reaches nobody: %s",
  async (choice) => {
    const entry = record('G-EUOA', { notes: 'Private', photoIds: [randomUUID()] });
    await photoFiles.write(entry.photoIds[0], 'full', new Uint8Array(1));
    await enter('ann');
    await log([entry]);
    await deleteEntries([entry.id]);

    expect(await loseAccount(choice, 'yes')).toContain('1 recently deleted entry');
    expect(getRecentlyDeleted()).toHaveLength(choice === 'keep' ? 1 : 0);
    expect(await photoFiles.has(entry.photoIds[0], 'full')).toBe(choice === 'keep');

    await enter('bob');
    expect(useLogbook.getState().open?.logbook.size).toBe(0);
  },
);

it('adoption takes the live entries, and leaves the bin where it can still be restored', async () => {
  const [kept, binned] = [record('G-EUOA'), record('G-EUOB')];
  await log([kept, binned]);
  await deleteEntries([binned.id]);
  await enter('ann');
  expect([registrations(), getRecentlyDeleted()]).toEqual([['G-EUOA'], []]);

  await leave();
  expect([registrations(), getRecentlyDeleted().map(({ id }) => id)]).toEqual([[], [binned.id]]);
});

it('a bin that was left behind still expires', async () => {
  const deletedAt = new Date(Date.now() - 29 * 86_400_000).toISOString();
  await launchWith('signedOut', [record('G-EUOA', { notes: 'Private', deletedAt })]);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000);
  await enter('ann').finally(() => clock.mockRestore());
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('Private');
});

it('drafts and the home airport go to the first account that signs in, and never the next', async () => {
  await keepDraft('signed-out draft');
  await setHomeAirport('EGKK');
  await enter('ann');
  await leave();
  expect(getHomeAirport()).toBeUndefined();
  await enter('bob');
  expect([await draftIds('bob'), getHomeAirport()]).toEqual([[], undefined]);

  await leave();
  await enter('ann');
  expect([await draftIds('ann'), getHomeAirport()]).toEqual([['signed-out draft'], 'EGKK']);
});

it('keeping a deleted account joins its drafts to the signed-out ones, with its stars and airport', async () => {
  await enter('ann', { homeAirportIcao: 'EHAM' });
  await keepDraft('hers');
  await setFleetTracked('KLM', true);
  await (await DraftShelf.open(undefined)).keep(startDraft({ id: 'signed-out', carried: {} }));

  expect(await loseAccount('keep')).toContain('1 draft');
  expect([await draftIds(), getHomeAirport()]).toEqual([['hers', 'signed-out'], 'EHAM']);
  expect(await readTracking(undefined)).toMatchObject([{ airlineId: 'KLM' }]);
});

it('erasing a deleted account leaves nothing of it on the phone', async () => {
  await enter('ann', { homeAirportIcao: 'EHAM' });
  await log();
  await keepDraft('hers');
  await setFleetTracked('KLM', true);
  await loseAccount('erase', 'yes');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ann'))).toEqual([]);
  expect([await draftIds(), await readTracking(undefined), getHomeAirport()]).toEqual([
    [],
    [],
    undefined,
  ]);
});

it('signing out does not renew the free limit, and adoption drops nothing', async () => {
  await enter('ann');
  await log(records(18));
  await leave();
  expect(getRoomForEntries()).toBe(2);
  await log(records(2));
  await expect(log()).rejects.toThrow('full');

  await enter('ann');
  expect(registrations()).toHaveLength(20);
  await leave();
  expect(getRoomForEntries()).toBe(0);

  await enter('bob');
  expect(getRoomForEntries()).toBe(20);
});

it("a Pro account's entries leave the signed-out logbook its room", async () => {
  await enter('ann', { isPro: true });
  await log(records(25));
  await leave();
  await log(records(20));
  await enter('ann');
  expect(registrations()).toHaveLength(45);
});

it.each([true, false])(
  'a logbook that 0.1.0 left behind is found, and kept: %s',
  async (keepEntries) => {
    await launchWith('free', [record('G-EUOA')]);
    const owner = currentId()!;
    useSession.setState({ status: 'signedOut', user: undefined, token: undefined });
    await enter('bob');
    await log([record('G-EUOB')]);
    expect(await leftOwnerIds('bob')).toEqual([owner]);

    await releaseLeftLogbook(owner, { keepEntries });
    expect(registrations()).toEqual(keepEntries ? ['G-EUOA', 'G-EUOB'] : ['G-EUOB']);
    expect(await leftOwnerIds('bob')).toEqual([]);
  },
);

it('sessions that were left offline are ended once each, when the server can be reached', async () => {
  answers['POST /auth/signout'] = () => [200, { done: true }];
  await endQueuedSessions();
  answers['POST /auth/signout'] = undefined;
  for (const id of ['ann', 'bob']) await enter(id).then(leave);
  await expect(endQueuedSessions()).rejects.toMatchObject({ isOffline: true });

  answers['POST /auth/signout'] = jest
    .fn(() => [200, { done: true }] as any)
    .mockReturnValueOnce([401, { code: 'unauthorized', message: 'Ended already.' }]);
  await endQueuedSessions();
  await endQueuedSessions();
  expect(answers['POST /auth/signout']).toHaveBeenCalledTimes(2);
});

it('carries a pasted list into an account, but not out of one', async () => {
  usePaste.setState({ text: 'G-EUOA' });
  await enter(randomUUID());
  expect(usePaste.getState().text).toBe('G-EUOA');
  await leave();
  expect(usePaste.getState().text).toBe('');
});

it("does not tell the next user of an account's failed sync tasks", async () => {
  await enter(randomUUID());
  useTaskFailures.setState({ badges: 'Refused.' });
  await leave();
  expect(useTaskFailures.getState()).toEqual({});
});

it('forgets the airport that a deleted account was watching', async () => {
  await enter('watcher');
  await keptBoard.write({ userId: 'watcher', icao: 'EHAM', receivedAt: 0, flights: [] });
  await loseAccount();
  expect(await keptBoard.read()).toBeUndefined();
});
