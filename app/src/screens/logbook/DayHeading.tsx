import dayjs from 'dayjs';
import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { joinParts, shortPlaceOf } from '../../components/entries/entryLines';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n/t';
import { isFiltered } from '../../services/logbook/entryFilter';
import { useLogbookView } from '../../store/logbookViewStore';
import { toggleSelected, useAreSelected } from '../../store/selectionStore';
import { row, space } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/formatDate';
import DayMenu from './DayMenu';
import type { Day } from './dayRows';
import { isNew } from './isNew';
import { openSheet } from './OpenSheet';
import SelectionTick from './SelectionTick';

const PLACES_NAMED = 2;

/** "AMS", "AMS, LHR" or "AMS, LHR +2", in the order visited. */
function placesOf(entries: Day['entries']): string {
  const places = [...new Set(entries.map(shortPlaceOf).reverse())];
  const more = places.length - PLACES_NAMED;
  return places.slice(0, PLACES_NAMED).join(', ') + (more > 0 ? ` +${more}` : '');
}

/** "Today · AMS · 43 logged · 17 new". It opens the day's menu or, while selecting, selects the day. */
export default function DayHeading({ day, entries }: Day) {
  const name = formatDayHeading(day, dayjs(useToday()).valueOf());
  const isPartial = useLogbookView(({ filter }) => isFiltered(filter));
  const selected = useAreSelected(entries);
  const [places, newCount] = useMemo(
    () => [placesOf(entries), entries.filter(isNew).length] as const,
    [entries],
  );
  const counted = t(isPartial ? 'logbook.day.found' : 'logbook.day.logged', {
    count: entries.length,
  });
  const fresh = newCount > 0 && t('logbook.day.new', { count: newCount });
  const summary = joinParts(places, counted, fresh);
  const wordsId = useId();
  // A phone's screen reader takes the hint, and a browser's the words themselves.
  const described = { accessibilityHint: summary, 'aria-describedby': wordsId };
  const control =
    selected === undefined
      ? {
          'aria-label': t('logbook.day.actions', { day: name }),
          onPress: () => openSheet(<DayMenu title={name} day={day} entries={entries} />),
        }
      : {
          role: 'checkbox' as const,
          'aria-checked': selected,
          'aria-label': t('logbook.day.select', { day: name }),
          onPress: () => toggleSelected(entries),
        };

  return (
    <View role="heading" aria-level={2} aria-label={name}>
      <Touchable {...control} {...described} style={styles.heading}>
        {selected !== undefined && (
          <View style={styles.tick}>
            <SelectionTick selected={selected} />
          </View>
        )}
        <AppText id={wordsId} variant="small" color="muted" style={styles.words}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          {` · ${places} · ${counted}`}
          {fresh && ' · '}
          {fresh && (
            <AppText variant="label" color="on:accent">
              {fresh}
            </AppText>
          )}
        </AppText>
        {selected === undefined && <Icon name="ellipsis-h" size={14} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...row, gap: 10, paddingTop: space.xs, paddingLeft: space.xs, paddingRight: 10 },
  // In line with the rows' ticks.
  tick: { marginLeft: 7 },
  words: { flex: 1 },
  name: { fontWeight: '700' },
});
