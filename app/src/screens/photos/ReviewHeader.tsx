import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import FilterChip from '../../components/controls/FilterChip';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import type { Review, ReviewRow } from '../../services/photos/review';
import { MAX_PHOTOS_AT_ONCE as limit } from '../../services/photos/shootPicker';
import { useReview } from '../../store/photos/reviewStore';
import { space } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/formatDate';
import { describeUnreadable } from '../../utils/listNames';
import CameraClockNotice from './CameraClockNotice';
import { countIn, ROW_FILTERS, type RowFilter } from './rowFilters';

interface Props {
  review: Review;
  rows: readonly ReviewRow[];
  /** How many of the photos the logbook has already. */
  heldCount: number;
  filter?: RowFilter;
  onFilter: (filter: RowFilter | undefined) => void;
}

export default function ReviewHeader({ review, rows, heldCount, filter, onFilter }: Props) {
  const { photos, days, clocks, skipped, overLimit } = review;
  const isResumed = useReview((state) => state.isResumed);
  const unreadable = describeUnreadable(skipped);
  const [day, ...otherDays] = new Set(days);
  const matched = countIn(rows, ({ chosen }) => chosen.length);
  const chips = (Object.keys(ROW_FILTERS) as RowFilter[])
    .map((name) => ({ name, count: countIn(rows, ROW_FILTERS[name]) }))
    .filter(({ count }) => count > 0);

  return (
    <View style={styles.header}>
      <View>
        <AppText variant="title" aria-live="polite">
          {t('photos.matched', { matched, count: photos.length })}
        </AppText>
        {day && otherDays.length === 0 && (
          <AppText variant="small" color="muted">
            {formatDayHeading(day)}
          </AppText>
        )}
      </View>
      {isResumed && <Notice icon="history" message={t('photos.resumed')} />}
      {unreadable && <Notice tone="error" message={unreadable} />}
      {overLimit > 0 && (
        <Notice tone="accent" message={t('photos.overLimit', { limit, count: overLimit })} />
      )}
      {heldCount > 0 && <Notice tone="success" message={t('photos.held', { count: heldCount })} />}
      {heldCount < photos.length &&
        clocks.map((clock) => <CameraClockNotice key={clock.id} review={review} clock={clock} />)}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map(({ name, count }) => (
            <FilterChip
              key={name}
              label={t(`photos.filter.${name}`, { count })}
              selected={filter === name}
              onPress={() => onFilter(filter === name ? undefined : name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
