import { fleetShares } from '@spotting/core/badges/evaluate';
import type { BadgeTotals, Share } from '@spotting/core/badges/metrics';
import { withoutHyphens, type PackedFleet } from '@spotting/core/fleets/packedFleet';
import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import { daysUpTo } from '@spotting/core/tally/streaks';
import { catalog } from '@spotting/data/catalog';

const RECOUNT_ALL_PAST_KEYS = 50;

/** One logbook's totals. A fleet is recounted only when its list, or an aircraft in it, changes. */
export class RunningTotals {
  private readonly counted = new Map<PackedFleet, { keys: string; shares: Share[] }>();

  /** Call with the registration keys that a change touched. */
  touch(changedKeys: readonly string[]): void {
    if (changedKeys.length > RECOUNT_ALL_PAST_KEYS) return this.counted.clear();
    this.counted.forEach(({ keys }, fleet) => {
      if (changedKeys.some((key) => keys.includes(key))) this.counted.delete(fleet);
    });
  }

  read(tally: LogbookTally, lists: readonly PackedFleet[], today: string): BadgeTotals {
    const fleets = lists.map((fleet) => {
      const count = this.counted.get(fleet) ?? {
        keys: withoutHyphens(fleet.packed),
        shares: fleetShares(fleet, tally.registrations),
      };
      this.counted.set(fleet, count);
      return count.shares;
    });
    return { tally: { ...tally, days: daysUpTo(tally.days, today) }, fleets, catalog };
  }
}
