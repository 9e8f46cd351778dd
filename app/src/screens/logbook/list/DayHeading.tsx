import dayjs from 'dayjs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import AppText from '../../../components/basics/AppText';
import IconButton from '../../../components/controls/IconButton';
import Tick from '../../../components/controls/Tick';
import Touchable from '../../../components/controls/Touchable';
import { shortPlaceOf } from '../../../components/entries/entryLines';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n/t';
import { isFiltered } from '../../../services/logbook/entryFilter';
import { isFirstSighting, useLogbook } from '../../../store/logbookStore';
import { useLogbookView } from '../../../store/logbookViewStore';
import { toggleSelected, useAreSelected } from '../../../store/selectionStore';
import { centered, row, space } from '../../../theme/tokens';
import { formatDayHeading } from '../../../utils/formatDate';
import { openSheet } from '../OpenSheet';
import DayMenu from './DayMenu';
import type { Day } from './dayRows';

const PLACES_NAMED = 2;
const MUTED = { variant: 'small', color: 'muted' } as const;

/** "AMS", "AMS, LHR" or "AMS, LHR +2", in the order visited. */
function placesOf(entries: Day['entries']): string {
  const places = [...new Set(entries.map(shortPlaceOf).reverse())];
  const more = places.length - PLACES_NAMED;
  return places.slice(0, PLACES_NAMED).join(', ') + (more > 0 ? ` +${more}` : '');
}

/** "Today · AMS · 43 logged · 17 new". It opens the day's menu or, while selecting, selects the day. */
function DayHeading({ day, entries }: Day) {
  const name = formatDayHeading(day, dayjs(useToday()).valueOf());
  const isPartial = useLogbookView(({ filter }) => isFiltered(filter));
  const selected = useAreSelected(entries);
  const newCount = useLogbook(() => entries.filter(isFirstSighting).length);
  const counted = t(isPartial ? 'logbook.day.found' : 'logbook.day.logged', {
    count: entries.length,
  });
  const fresh = newCount > 0 && t('logbook.day.new', { count: newCount });
  const act = () =>
    selected === undefined
      ? openSheet(<DayMenu title={name} day={day} entries={entries} />)
      : toggleSelected(entries);

  return (
    // A finger may land anywhere on the heading. A screen reader finds its words, and its control.
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={act} style={styles.heading}>
      {/* In parts, so that a long heading breaks between them. */}
      <View accessible role="heading" aria-level={2} style={styles.words}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <AppText {...MUTED}>{` · ${placesOf(entries)} · `}</AppText>
        <AppText {...MUTED}>{fresh ? `${counted} · ` : counted}</AppText>
        {fresh && (
          <AppText variant="label" color="on:accent">
            {fresh}
          </AppText>
        )}
      </View>
      {selected === undefined ? (
        <IconButton
          icon="ellipsis-h"
          color="muted"
          label={t('logbook.day.actions', { day: name })}
          onPress={act}
        />
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={selected}
          aria-label={t('logbook.day.select', { day: name })}
          onPress={act}
          style={centered}
        >
          <Tick checked={selected} />
        </Touchable>
      )}
    </Touchable>
  );
}

// Each change to the logbook makes every day's list anew.
export default memo(DayHeading, (before, now) => shallow(before.entries, now.entries));

const styles = StyleSheet.create({
  heading: { ...row, marginTop: space.xs },
  words: { ...row, flex: 1, flexWrap: 'wrap', paddingVertical: space.sm, paddingLeft: space.xs },
  name: { fontWeight: '700' },
});
