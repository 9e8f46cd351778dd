import type { FleetAirline } from '../wire/fleets';

export const isStarterList = ({ fleetSource }: FleetAirline) => fleetSource !== 'operator';

/** Above zero when `a` is the one to believe: an operator's list first, then the newer list. */
export function compareLists(a: FleetAirline, b: FleetAirline): number {
  return (
    Number(isStarterList(b)) - Number(isStarterList(a)) ||
    Date.parse(a.fleetUpdatedAt) - Date.parse(b.fleetUpdatedAt)
  );
}
