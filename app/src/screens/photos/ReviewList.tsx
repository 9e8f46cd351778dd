import { FlashList } from '@shopify/flash-list';
import { holdersByPrint } from '@spotting/core/photos/photoId';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowsOf, type Review, type ReviewRow } from '../../services/photos/review';
import { useLogbook } from '../../store/logbookStore';
import { useReview } from '../../store/photos/reviewStore';
import { space } from '../../theme/tokens';
import AttachBar from './AttachBar';
import NewEntrySheet from './NewEntrySheet';
import PhotoSheet from './PhotoSheet';
import ReviewHeader from './ReviewHeader';
import ReviewRowCard from './ReviewRowCard';
import { ROW_FILTERS, type RowFilter } from './rowFilters';

interface Props {
  review: Review;
  /** Also those that get no photo. */
  showsEveryEntry: boolean;
}

export default function ReviewList({ review, showsEveryEntry }: Props) {
  const confirmedOn = useReview((state) => state.confirmedOn);
  const logged = useLogbook(({ entries }) => confirmedOn ?? entries);
  const holders = useMemo(() => holdersByPrint(logged), [logged]);
  const rows = useMemo(() => rowsOf(review, logged, holders), [review, logged, holders]);
  const [filter, setFilter] = useState<RowFilter>();
  const [openPhoto, setOpenPhoto] = useState<number>();
  const [logging, setLogging] = useState<readonly number[]>();

  const isListed = (row: ReviewRow) =>
    showsEveryEntry || row.photos.length > 0 || review.newEntries.some(({ id }) => id === row.key);
  // A filter ends by itself once the last of its rows is dealt with.
  const applied = filter && rows.some((row) => ROW_FILTERS[filter](row) > 0) ? filter : undefined;
  const shown = rows.filter(applied ? (row) => ROW_FILTERS[applied](row) > 0 : isListed);
  const rowOf = (photo = -1) => rows.find(({ photos }) => photos.includes(photo));
  const openRow = rowOf(openPhoto);

  function logNextAfter(photos: readonly number[]) {
    const at = rows.findIndex((row) => row === rowOf(photos[0]));
    setLogging(rows.slice(at + 1).find(({ entry }) => !entry)?.photos);
  }

  return (
    <>
      <FlashList
        data={shown}
        style={confirmedOn && styles.confirmed}
        keyExtractor={({ key }) => key}
        getItemType={({ photos }) => (photos.length > 0 ? 'photos' : 'bare')}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ReviewRowCard
              review={review}
              row={item}
              onOpenPhoto={setOpenPhoto}
              onLog={setLogging}
            />
          </View>
        )}
        ListHeaderComponent={
          <ReviewHeader
            review={review}
            rows={rows}
            heldCount={review.photos.filter(({ print }) => holders.has(print)).length}
            filter={applied}
            onFilter={setFilter}
          />
        }
      />
      <AttachBar review={review} rows={rows} onLog={setLogging} />
      {openPhoto !== undefined && openRow && (
        <PhotoSheet
          review={review}
          rows={rows}
          row={openRow}
          index={openPhoto}
          onLog={setLogging}
          onClose={() => setOpenPhoto(undefined)}
        />
      )}
      {logging && (
        <NewEntrySheet
          review={review}
          photos={logging}
          onNext={() => logNextAfter(logging)}
          onClose={() => setLogging(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmed: { opacity: 0.5, pointerEvents: 'none' },
  row: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
