import { MAX_PHOTOS_PER_ENTRY, type Entry } from '@spotting/core/entry/entry';
import { secondsOnClock } from '@spotting/core/photos/shots';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import SectionLabel from '../../components/basics/SectionLabel';
import Button from '../../components/controls/Button';
import FilterChip from '../../components/controls/FilterChip';
import { afterClosing } from '../../components/overlays/afterClosing';
import Sheet from '../../components/overlays/Sheet';
import { t } from '../../i18n/t';
import { timeOfPhoto, type Review, type ReviewRow } from '../../services/photos/review';
import { leaveOut, movePhotos } from '../../store/photos/reviewStore';
import { row as sideBySide, space } from '../../theme/tokens';
import { formatTime } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';
import EnlargedPhoto from './EnlargedPhoto';
import MoveTargets from './MoveTargets';
import ReviewTile, { TILE_GRID } from './ReviewTile';

interface Props {
  review: Review;
  rows: readonly ReviewRow[];
  /** The row that the photo is in. */
  row: ReviewRow;
  index: number;
  onLog: (photos: readonly number[]) => void;
  onClose: () => void;
}

/** Every other entry, the closest in time first. */
function othersByTime(rows: readonly ReviewRow[], own: ReviewRow, time?: string): Entry[] {
  const distance = ({ observedAt }: Entry) =>
    time ? Math.abs(secondsOnClock(observedAt) - secondsOnClock(time)) : 0;
  return rows
    .flatMap((row) => (row !== own && row.entry) || [])
    .sort((a, b) => distance(a) - distance(b));
}

/** One photo, enlarged, and all that can be done with it in one more tap. */
export default function PhotoSheet({ review, rows, row, index, onLog, onClose }: Props) {
  const { entry, chosen } = row;
  const [takesBurst, setTakesBurst] = useState(!entry);
  const photo = review.photos[index];
  if (!photo) return null;

  const time = timeOfPhoto(review, index);
  const burstOf = (one: number) => review.placements[one]?.burst;
  const burst = row.photos.filter((other) => burstOf(other) === burstOf(index));
  const photos = takesBurst ? burst : [index];
  const isLeftOut = entry && !chosen.includes(index);
  const hasRoom = entry && entry.photoIds.length + chosen.length < MAX_PHOTOS_PER_ENTRY;
  const closeAnd = (action: () => void) => () => {
    onClose();
    action();
  };

  const moveTo = (entryId: string) => {
    onClose();
    movePhotos(photos, entryId);
  };
  const swapTile = (other: number) => {
    const rival = review.photos[other];
    if (!rival || !entry) return null;
    const swap = closeAnd(() => {
      leaveOut([other]);
      movePhotos([index], entry.id);
    });
    return (
      <ReviewTile
        key={other}
        photo={rival}
        label={t('photos.swapFor', { name: rival.name })}
        onPress={swap}
      />
    );
  };

  return (
    <Sheet visible title={photo.name} onClose={onClose}>
      <EnlargedPhoto photo={photo} />
      <View style={styles.line}>
        <AppText variant="small" color="muted" style={styles.fill}>
          {joinParts(
            time ? t('photos.takenAt', { time: formatTime(time) }) : t('photos.noTime'),
            entry?.registrationRaw,
          )}
        </AppText>
        {burst.length > 1 && (
          <FilterChip
            icon="clone"
            label={t('photos.wholeBurst', { count: burst.length })}
            selected={takesBurst}
            onPress={() => setTakesBurst(!takesBurst)}
          />
        )}
      </View>
      <View style={styles.line}>
        {entry && !isLeftOut && (
          <Button
            variant="secondary"
            icon="ban"
            label={t('photos.leaveOut')}
            onPress={closeAnd(() => leaveOut(photos))}
            style={styles.fill}
          />
        )}
        {isLeftOut && hasRoom && (
          <Button
            variant="secondary"
            icon="undo"
            label={t('photos.putBack')}
            onPress={closeAnd(() => movePhotos(photos, entry.id))}
            style={styles.fill}
          />
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={t('photos.newEntry')}
          onPress={closeAnd(() => afterClosing(() => onLog(photos)))}
          style={styles.fill}
        />
      </View>
      {isLeftOut && !hasRoom && chosen.length > 0 && (
        <>
          <SectionLabel>{t('photos.swap')}</SectionLabel>
          <View style={TILE_GRID}>{chosen.map(swapTile)}</View>
        </>
      )}
      <MoveTargets targets={othersByTime(rows, row, time)} onPick={moveTo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { ...sideBySide, flexWrap: 'wrap', gap: space.sm },
  fill: { flexGrow: 1, flexBasis: 120 },
});
