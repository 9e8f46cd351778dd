import AsyncStorage from '@react-native-async-storage/async-storage';
import { fieldsOf } from '@spotting/core/entry/entry';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { launchWith, record, records } from '../../../test/logbookSetup';
import { followSession } from '../activeLogbook';
import { applyBatch, BATCH_TASK, finishBatch, runBatch, useLastBatch } from '../batch/batchStore';
import { showUndoToast, undoLastBatch } from '../batch/undoBatch';
import { useDialogStore } from '../dialogStore';
import { changeEntries, eraseEntries, getEntry, useLogbook } from '../logbookStore';
import { useSession } from '../sessionStore';
import { cancelTask, useTasks } from '../taskStore';
import { dismissToast, useToastStore } from '../toastStore';

const WORDS = { label: 'Change of airport', progress: 'Changing…' };
const setItem = jest.mocked(AsyncStorage.setItem);
const store = setItem.getMockImplementation()!;

const listed = () => useLogbook.getState().entries;
const at = (icao: string) => listed().filter(({ airportIcao }) => airportIcao === icao).length;
const moveAll = () =>
  applyBatch(WORDS, {
    change: listed().map(({ id }) => ({ id, fields: { airportIcao: 'EGKK' } })),
  });
const newEntry = (registration: string) => ({
  id: randomUUID(),
  fields: fieldsOf(record(registration)),
});

async function restart() {
  useLogbook.setState({ phase: 'loading' });
  await followSession();
}

async function undoAnswering(answer: string | undefined) {
  const undoing = undoLastBatch();
  await waitFor(() => expect(useDialogStore.getState().dialog).toBeDefined());
  const { title } = useDialogStore.getState().dialog!;
  useDialogStore.getState().dialog!.answer(answer);
  await undoing;
  return title;
}

function fillDiskAfter(writes: number) {
  setItem.mockImplementation(async (...given) => {
    if (writes-- <= 0) throw new Error('Disk full');
    return store(...given);
  });
}

afterEach(() => {
  setItem.mockImplementation(store);
  dismissToast();
});

it('undoes adds, changes, photos and deletes after a restart, and nothing else', async () => {
  const [changed, pictured, deleted] = records(3) as [any, any, any];
  await launchWith('pro', [changed, { ...pictured, photoIds: ['own'] }, deleted]);
  const added = newEntry('PH-BCG');
  await applyBatch(WORDS, {
    add: [added],
    change: [
      { id: changed.id, fields: { airlineId: undefined, operatorName: 'Private' } },
      { id: pictured.id, addPhotoIds: ['own', 'attached'] },
      { id: deleted.id, deleted: true },
    ],
  });
  await changeEntries([{ id: changed.id, fields: { notes: 'Later' } }]);
  await restart();
  await waitFor(() => expect(useLastBatch.getState().batch?.state).toBe('done'));

  expect(await undoLastBatch()).toBe(true);
  expect(listed().map(({ id }) => id)).toEqual([changed.id, pictured.id, deleted.id]);
  expect(fieldsOf(getEntry(changed.id)!)).toEqual({ ...fieldsOf(changed), notes: 'Later' });
  expect(getEntry(pictured.id)?.photoIds).toEqual(['own']);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('batch'))).toEqual([]);
  expect(await undoLastBatch()).toBe(false);
});

it.each([
  ['keep', { EGLL: 2, EHAM: 1 }],
  ['all', { EGLL: 3, EHAM: 0 }],
  [undefined, { EGLL: 0, EHAM: 1 }],
])('asks before it undoes a later edit, and obeys "%s"', async (answer, expected) => {
  await launchWith('pro', records(3));
  await moveAll();
  await changeEntries([{ id: listed()[0]!.id, fields: { airportIcao: 'EHAM' } }]);
  expect(await undoAnswering(answer)).toBe('1 of these entries has been edited since');
  expect({ EGLL: at('EGLL'), EHAM: at('EHAM') }).toEqual(expected);
});

it('asks before it removes an added entry that was edited or given a photo', async () => {
  await launchWith('pro', []);
  const add = ['N1', 'N2', 'N3'].map(newEntry);
  await applyBatch(WORDS, { add });
  await changeEntries([
    { id: add[0]!.id, fields: { notes: 'Mine' } },
    { id: add[1]!.id, addPhotoIds: ['mine'] },
  ]);
  await undoAnswering('keep');
  expect(
    listed()
      .map(({ registrationRaw }) => registrationRaw)
      .sort(),
  ).toEqual(['N1', 'N2']);
});

it.each([
  ['finished', finishBatch, 600],
  ['undone', undoLastBatch, 0],
])('a batch that a full disk stopped can be %s after a restart', async (_, resolve, moved) => {
  await launchWith('pro', records(600));
  fillDiskAfter(50);
  await expect(moveAll()).rejects.toThrow('Disk full');
  setItem.mockImplementation(store);
  await restart();
  expect(at('EGKK')).toBeGreaterThan(0);
  expect(at('EGLL')).toBeGreaterThan(0);
  await waitFor(() => expect(useLastBatch.getState().batch?.state).toBe('resumable'));
  await resolve();
  expect([at('EGKK'), at('EGLL')]).toEqual([moved, 600 - moved]);
});

it('changes nothing when its Undo cannot be stored', async () => {
  await launchWith('pro', records(3));
  setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(moveAll()).rejects.toThrow('Disk full');
  expect(at('EGLL')).toBe(3);
});

it('keeps one Undo for a cancelled batch and its second run', async () => {
  await launchWith('pro', []);
  const [first, second] = [newEntry('N1'), newEntry('N2')];
  const isDone = await runBatch(WORDS, async (write, report) => {
    await write({ add: [first] });
    await write({ change: [{ id: first.id, addPhotoIds: ['attached'] }] });
    cancelTask(BATCH_TASK);
    report(0.5);
  });
  expect([isDone, useTasks.getState().tasks]).toEqual([false, []]);
  await applyBatch(WORDS, { add: [first, second] });
  await undoLastBatch();
  expect(listed()).toEqual([]);
});

it('stores a large batch in values that Android can read back', async () => {
  await launchWith('pro', records(6000));
  const fields = { notes: 'x'.repeat(500) };
  setItem.mockClear();
  await applyBatch(WORDS, { change: listed().map(({ id }) => ({ id, fields })) });
  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(1e6);
  await undoLastBatch();
  expect(listed().filter(({ notes }) => notes)).toEqual([]);
});

it('says when the free logbook has no room to undo a delete', async () => {
  await launchWith('free', records(25));
  await applyBatch(WORDS, { change: listed().map(({ id }) => ({ id, deleted: true })) });
  expect(await undoLastBatch()).toBe(false);
  expect(useToastStore.getState().toast?.message).toMatch(/no room/);
  expect(useLastBatch.getState().batch).toBeDefined();
});

it("offers no other account's Undo", async () => {
  await launchWith('pro', records(3));
  await moveAll();
  useSession.setState(({ user }) => ({ user: { ...user!, id: randomUUID() } }));
  await followSession();
  expect(await undoLastBatch()).toBe(false);
  expect(useLastBatch.getState().batch).toBeUndefined();
});

it('offers no Undo after work that wrote nothing, since it would undo the batch before', async () => {
  await launchWith('pro', records(2));
  await moveAll();
  showUndoToast('2 entries changed');
  expect(useToastStore.getState().toast?.action?.label).toBe('Undo');

  await runBatch({ label: 'Photos', progress: 'Attaching…' }, async () => {});
  showUndoToast('0 photos attached');
  expect(useToastStore.getState().toast?.action).toBeUndefined();
  expect(useLastBatch.getState().batch?.label).toBe(WORDS.label);
});

it('keeps nothing of an entry that is deleted for good, and no Undo once all of them are', async () => {
  const [first, second] = [record('G-EUOA', { notes: 'Gate code' }), record('G-EUOB')];
  await launchWith('pro', [first, second]);
  await applyBatch(WORDS, {
    change: [first, second].map(({ id }) => ({ id, fields: { notes: 'New' }, deleted: true })),
  });
  const everything = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  await eraseEntries([getEntry(first.id)!]);
  await waitFor(async () => expect(await everything()).not.toContain('Gate code'));
  expect(useLastBatch.getState().batch).toBeDefined();
  await eraseEntries([getEntry(second.id)!]);
  await waitFor(() => expect(useLastBatch.getState().batch).toBeUndefined());
});
