import { entryOf } from '@spotting/core/entry/entry';
import { screen, within } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { startDraft } from '../../../services/editor/draft';
import { DraftShelf, readDrafts } from '../../../services/editor/draftShelf';
import { getEntry, useLogbook } from '../../../store/logbookStore';
import ConflictsScreen from '../ConflictsScreen';
import RecentlyDeletedScreen from '../RecentlyDeletedScreen';
import { launchWith, press, record, records } from '../../../../test/logbookSetup';

const deletedAt = new Date().toISOString();

it('restores up to the free limit, then explains and offers Pro', async () => {
  const [first, second] = [record('G-EUOA', { deletedAt }), record('G-EUPA', { deletedAt })];
  await launchWith('free', [...records(19), first, second]);
  const { currentRoute } = renderScreen('RecentlyDeleted', RecentlyDeletedScreen);
  await press('Restore G-EUOA');
  expect(getEntry(first.id)?.deletedAt).toBeUndefined();

  await press('Restore G-EUPA');
  expect(screen.getByText('Your free logbook is full')).toBeOnTheScreen();
  await press('See Pro plans');
  expect(currentRoute()?.name).toBe('Paywall');
  expect(getEntry(second.id)?.deletedAt).toBe(deletedAt);
});

it.each([
  ['Use this version instead', { notes: 'Retro livery', deletedAt: undefined }],
  ['Keep this version', { notes: undefined, deletedAt }],
])('"%s" settles a delete that beat an edit', async (choice, expected) => {
  const base = record('G-EUOA');
  const lost = entryOf({ ...base, notes: 'Retro livery', revisions: ['edit'] });
  await launchWith('free', [{ ...base, deletedAt, revisions: ['delete'], lostEdits: [lost] }]);
  renderScreen('Conflicts', ConflictsScreen);
  const earlier = within(await screen.findByLabelText('Earlier change'));
  expect(earlier.getByText('Retro livery')).toBeOnTheScreen();
  expect(earlier.getByText('Not deleted')).toBeOnTheScreen();
  expect(earlier.queryByText('Airport')).toBeNull();

  await press(choice);
  expect(screen.getByText('No conflicts')).toBeOnTheScreen();
  const settled = getEntry(base.id)!;
  expect({ notes: settled.notes, deletedAt: settled.deletedAt }).toEqual(expected);
});

it('takes a kept edit along with an entry that is deleted for good', async () => {
  const [gone, kept] = [record('G-EUOA', { deletedAt }), record('G-EUPA', { deletedAt })];
  await launchWith('free', [gone, kept]);
  const { userId } = useLogbook.getState().open!;
  const shelf = await DraftShelf.open(userId);
  for (const entry of [gone, kept]) {
    await shelf.keep(startDraft({ id: entry.id, original: entryOf(entry), carried: {} }));
  }
  renderScreen('RecentlyDeleted', RecentlyDeletedScreen);
  await press('Delete for good: G-EUOA');
  await press('Delete for good');
  await screen.findByText('G-EUOA deleted for good');
  expect((await readDrafts(userId)).map(({ id }) => id)).toEqual([kept.id]);
});
