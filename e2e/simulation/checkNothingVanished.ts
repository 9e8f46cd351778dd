import type { Entry } from '@spotting/core/entry/entry';
import { expect } from 'vitest';
import {
  hasConflict,
  versionsOf,
  type LocalEntry,
} from '../../app/src/services/logbook/localEntry';
import type { ModelEntry } from './model';

function checkLatestWon(modelled: ModelEntry, entry: Entry) {
  const { latestSaves, notes, cover, deleted } = modelled;
  const states = latestSaves.map(({ version }) => [version.updatedAt, !version.deletedAt]);
  expect(states, 'the latest save won').toContainEqual([entry.updatedAt, !entry.deletedAt]);

  const typedLast = latestSaves.every(({ decided }) => decided.includes('notes'));
  if ((typedLast || deleted.said.length === 0) && !entry.erased) {
    expect(notes.latest, 'the latest notes won').toContain(entry.notes);
  }
  if (cover.said.length > 0 && cover.latest.every((id) => entry.photoIds.includes(id))) {
    expect(cover.latest, 'the latest cover won').toContain(entry.photoIds[0]);
  }
}

/** The latest save wins, and no other change is lost without the user being told. */
export function checkNothingVanished(modelled: ModelEntry, entry: Entry, records: LocalEntry[]) {
  checkLatestWon(modelled, entry);
  expect(entry.photoIds.toSorted(), 'the photos').toEqual([...modelled.photos].sort());

  const offered = records.flatMap(versionsOf);
  const { notes, deleted, cover, knowinglyDeleted, wasErased } = modelled;
  const covers = cover.unreplaced.filter((id) => entry.photoIds.includes(id));
  // Deleting for good also takes what was only ever typed into an entry that went to the bin.
  const typed = wasErased && entry.deletedAt ? [] : notes.unreplaced;
  const expectOffered = (values: unknown[], of: { valueIn: (one: Entry) => unknown }, what) =>
    expect(offered.map(of.valueIn), `no ${what} vanished`).toEqual(expect.arrayContaining(values));
  expectOffered(typed, notes, 'note');
  expectOffered(deleted.unreplaced, deleted, 'delete or restore');
  expectOffered(covers, cover, 'cover');

  if (entry.deletedAt && !records.some(hasConflict)) {
    expect(
      knowinglyDeleted.flatMap((version) => [version.notes, ...version.photoIds]),
      'nothing went to the bin unseen',
    ).toEqual(expect.arrayContaining([...typed, ...entry.photoIds]));
    expect(knowinglyDeleted.map(cover.valueIn), 'no cover went to the bin unseen').toEqual(
      expect.arrayContaining(covers),
    );
  }
  if (entry.erased) expect(entry.notes, 'deleted for good').toBeUndefined();
}
