import { wallClockAt } from '@spotting/core/time/observedAt';
import { create } from 'zustand';
import { badgesApi } from '../../api/badges';
import { BadgeCase, NO_BADGES, storedBadges, type Badges } from '../../services/badges/badgeCase';
import { RunningTotals } from '../../services/badges/runningTotals';
import { reportAs } from '../../services/diagnostics/reportFailure';
import type { EntryChange } from '../../services/logbook/logbook';
import type { OpenLogbook } from '../../services/logbook/openLogbook';
import { useFleetStore } from '../fleets/fleetStore';
import { onLogbookOpened, useLogbook } from '../logbookStore';
import { apiFor, getIsPro, useSession } from '../sessionStore';
import { celebrateBadges } from './celebrateBadges';

/** The badges of whoever is signed in. */
export const useBadges = create<Badges>(() => NO_BADGES);

const keysTouchedBy = ({ before, after }: EntryChange) =>
  before ? [before.registrationKey, after.registrationKey] : [after.registrationKey];

/** Awards and backs up one account's badges, for as long as its logbook is the open one. */
function keepBadges(open: OpenLogbook, userId: string) {
  const isOpen = () => useLogbook.getState().open === open;
  const isActive = () => isOpen() && useSession.getState().user?.id === userId && getIsPro();
  const entriesAreSent = () => open.outbox.pending.size === 0;
  const running = new RunningTotals();
  const badgeCase = new BadgeCase(storedBadges(userId), badgesApi(apiFor(userId)), (badges) => {
    if (isOpen()) useBadges.setState(badges, true);
  });

  function award() {
    const now = Date.now() + (open.logbook.position.clockOffsetMs ?? 0);
    const totals = () =>
      running.read(open.index.tally, useFleetStore.getState().fleets, wallClockAt(now).date);
    return badgeCase.award(totals, new Date(now).toISOString());
  }

  async function follow(changes: EntryChange[]): Promise<void> {
    const versions = changes.filter(({ before, after }) => before?.updatedAt !== after.updatedAt);
    running.touch(changes.flatMap(keysTouchedBy));
    if (!isActive()) return;
    const won = versions.length > 0 ? await award() : [];
    const savedHere = versions.some(({ after }) => after.syncState === 'pending');
    if (won.length > 0 && savedHere && isOpen()) celebrateBadges(won);
    if (badgeCase.hasNews && entriesAreSent()) await badgeCase.sync(entriesAreSent);
  }

  open.logbook.subscribe((changes) => void follow(changes).catch(reportAs('award badges')));

  return async function catchUp(): Promise<void> {
    if (!isActive()) return badgeCase.load();
    // For entries from before Pro, and for a new fleet list.
    await award();
    if (useSession.getState().token) await badgeCase.sync(entriesAreSent);
  };
}

let catchUp: (() => Promise<void>) | undefined;

/** Rejects when the server could not be asked. What is on the phone is shown all the same. */
export const refreshBadges = async () => catchUp?.();

/** Call once, before the first logbook opens. */
export function watchBadges(): void {
  onLogbookOpened((open) => {
    useBadges.setState(NO_BADGES);
    catchUp = open.userId ? keepBadges(open, open.userId) : undefined;
  });
}
