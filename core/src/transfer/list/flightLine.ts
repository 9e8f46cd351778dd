import { UNKNOWN } from '../../entry/registration';
import { holdsRegistration } from '../registrationShapes';
import type { ListNames } from './listNames';

const ROUTE_FIRST =
  /^[\s,;]*([A-Z]{3,4})(?:\s*(?:[,;\u2013\u2192>-]|->)\s*|\s+)([A-Z]{3,4})[\s,;]+(\S.*)$/;

/**
 * A diary with no headings has a route after each date, as in `PVG,TPE,CI502`. This writes that
 * as an aircraft's line, so that it is not taken for a day's heading nor its flight for a serial.
 */
export function asFlightLine(afterDate: string, names: ListNames): string | undefined {
  const [, from = '', to = '', rest = ''] = ROUTE_FIRST.exec(afterDate) ?? [];
  const isStop = (code: string) =>
    names.isBigAirport(code) || (names.airport(code) && !names.isAirline(code, false));
  if (from === to || !isStop(from) || !isStop(to)) return undefined;
  return `${holdsRegistration(rest) ? '' : UNKNOWN}  ${from}-${to}  ${rest}`.trim();
}
