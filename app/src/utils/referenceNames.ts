import type { EntryFields } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import { catalog } from '@spotting/data/catalog';
import { t } from '../i18n/t';

// A code that the bundled tables lack is shown as it is.

/** "British Airways", the operator as typed, or undefined when the entry has neither. */
export function operatorLabel({
  airlineId,
  operatorName,
}: Pick<EntryFields, 'airlineId' | 'operatorName'>): string | undefined {
  return airlineId ? (catalog.airline(airlineId)?.name ?? airlineId) : operatorName;
}

let otherTypeName: (code: string) => string | undefined = () => undefined;

/** Lets a loaded register name the designators that the bundled table lacks. */
export function nameOtherTypesWith(nameOf: typeof otherTypeName): void {
  otherTypeName = nameOf;
}

/** "Airbus A319". */
export function aircraftTypeLabel(code: string): string {
  if (code === UNLISTED) return t('pickers.typeUnknown');
  return catalog.aircraftType(code)?.name ?? otherTypeName(code) ?? code;
}

/** "LHR", or the ICAO code where there is no IATA one. */
export const airportShortLabel = (icao: string): string =>
  icao === UNLISTED ? t('pickers.unlistedPlace') : (catalog.airport(icao)?.iata ?? icao);

/** "LHR · London Heathrow": the words that nearly every name ends in would crowd out the rest. */
export function airportLabel(icao: string): string {
  const name = catalog.airport(icao)?.name.replace(/( International)? Airport$/, '');
  return name ? `${airportShortLabel(icao)} · ${name}` : airportShortLabel(icao);
}
