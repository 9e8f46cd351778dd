import type { EntryFields } from '@spotting/core/entry/fields';
import { UNLISTED } from '@spotting/core/reference/records';
import { markAircraft, type AircraftMark } from '@spotting/core/transfer/previewRows';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_LOOKS } from '../../components/entries/kindLooks';
import SettingsRow from '../../components/layout/SettingsRow';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import type { Preview } from '../../store/import/importStore';
import { useLogbook } from '../../store/logbookStore';
import { space } from '../../theme/tokens';
import { formatObserved } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';
import { aircraftTypeLabel, airportShortLabel, operatorLabel } from '../../utils/referenceNames';
import PagedGroup from './PagedGroup';

const TONES = { new: 'accent', seen: 'neutral', notKnown: 'info' } as const;
const MARKS = Object.keys(TONES) as AircraftMark[];
// A list is a day or two, and is checked line by line. A table is years.
const FIRST_OF_LIST = 60;
const FIRST_OF_TABLE = 5;

function placeOf({ airportIcao, originIcao, destIcao, placeName }: EntryFields): string {
  if (airportIcao === UNLISTED && placeName) return placeName;
  const stops = [originIcao ?? airportIcao, ...(destIcao ? [destIcao] : [])];
  return stops.map(airportShortLabel).join(' → ');
}

/** The entries that would be added, each marked new, seen or not known. */
export default function AircraftRows({ preview: { reading, match } }: { preview: Preview }) {
  const index = useLogbook(({ open }) => open?.index);
  const marks = useMemo(
    () => markAircraft(match.newRows, (aircraft) => Boolean(index?.sightingsOf(aircraft).length)),
    [match.newRows, index],
  );
  const counts = MARKS.map((mark) => {
    const count = marks.filter((one) => one === mark).length;
    return count > 0 && t(`import.marked.${mark}`, { count });
  });

  return (
    <PagedGroup
      title={joinParts(t('import.aircraft'), ...counts)}
      items={match.newRows}
      first={reading.layout ? FIRST_OF_TABLE : FIRST_OF_LIST}
    >
      {({ fields, guesses }, at) => {
        const mark = marks[at] ?? 'notKnown';
        const type = fields.aircraftTypeCode;
        return (
          <SettingsRow
            key={at}
            icon={KIND_LOOKS[fields.kind].icon}
            label={joinParts(fields.registrationRaw, type !== UNLISTED && aircraftTypeLabel(type))}
            detail={[operatorLabel(fields), joinParts(placeOf(fields), formatObserved(fields))]
              .filter(Boolean)
              .join('\n')}
            trailing={
              <View style={styles.tags}>
                <StatusTag tone={TONES[mark]} label={t(`import.mark.${mark}`)} />
                {guesses.length > 0 && (
                  <StatusTag tone="info" icon="question" label={t('import.mark.guess')} />
                )}
              </View>
            }
          />
        );
      }}
    </PagedGroup>
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', gap: space.xs } });
