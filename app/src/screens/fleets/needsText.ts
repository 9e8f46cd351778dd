import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { t } from '../../i18n/t';
import { aircraftTypeLabel } from '../../utils/referenceNames';

/** A list for a message or a forum: a heading, then a paragraph for each type. */
export function needsText(airlineName: string, needed: FleetAircraft[], typeCodes: string[]) {
  const paragraphs = typeCodes.flatMap((code) => {
    const ofType = needed.filter(({ aircraftTypeCode }) => aircraftTypeCode === code);
    const registrations = ofType.map((one) => one.registrationDisplay).join(', ');
    const heading = t('fleets.needsOfType', {
      type: aircraftTypeLabel(code),
      count: ofType.length,
    });
    return ofType.length > 0 ? `${heading}\n${registrations}` : [];
  });
  const title = t('fleets.needs', { name: airlineName, count: needed.length });
  return [title, ...paragraphs].join('\n\n');
}
