import { MAX_PHOTOS_PER_ENTRY as limit } from '@spotting/core/entry/entry';
import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Card from '../../components/layout/Card';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import { timeOfPhoto, type Review, type ReviewRow } from '../../services/photos/review';
import { dropPlannedEntry } from '../../store/photos/reviewStore';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { formatObserved } from '../../utils/formatDate';
import ReviewTile, { TILE_GRID } from './ReviewTile';
import RowHeading, { HEADING } from './RowHeading';

/** A motor drive makes bursts of a hundred. */
const TILES_AT_FIRST = 12;

interface Props {
  review: Review;
  row: ReviewRow;
  onOpenPhoto: (index: number) => void;
  onLog: (photos: readonly number[]) => void;
}

export default function ReviewRowCard({ review, row, onOpenPhoto, onLog }: Props) {
  const styles = useStyles();
  const { entry, photos, chosen, doubtful } = row;
  const [showsAll, setShowsAll] = useRecyclingState(false, [row.key]);
  const isNew = review.newEntries.some(({ id }) => id === row.key);
  const others = photos.filter((index) => !chosen.includes(index));
  const tiles = [...chosen, ...others].slice(0, showsAll ? undefined : TILES_AT_FIRST);
  const markOf = (index: number) =>
    doubtful.includes(index) ? 'doubtful' : entry && others.includes(index) ? 'leftOut' : undefined;
  const isFull = entry && others.length > 0 && entry.photoIds.length + chosen.length >= limit;

  return (
    <Card
      role="group"
      aria-label={entry?.registrationRaw ?? t('photos.noEntry')}
      style={[styles.card, !entry && styles.unmatched]}
    >
      {entry ? (
        <RowHeading entry={entry}>
          {doubtful.length > 0 && (
            <StatusTag tone="accent" icon="question" label={t('photos.doubtful')} />
          )}
          {isNew && <StatusTag tone="success" label={t('photos.newEntry')} />}
          {isNew && (
            <IconButton
              icon="times"
              color="muted"
              label={t('photos.dropEntry', { registration: entry.registrationRaw })}
              onPress={() => dropPlannedEntry(entry.id)}
            />
          )}
          {!isNew && (entry.photoIds.length > 0 || photos.length === 0) && (
            <AppText variant="meta" color="muted">
              {entry.photoIds.length > 0
                ? t('photos.has', { count: entry.photoIds.length })
                : t('photos.getsNone')}
            </AppText>
          )}
        </RowHeading>
      ) : (
        <BurstHeading review={review} photos={photos} onLog={onLog} />
      )}
      {tiles.length > 0 && (
        <View style={TILE_GRID}>
          {tiles.map((index, place) => {
            const photo = review.photos[index];
            return (
              photo && (
                <ReviewTile
                  key={place}
                  photo={photo}
                  mark={markOf(index)}
                  onPress={() => onOpenPhoto(index)}
                />
              )
            );
          })}
        </View>
      )}
      {tiles.length < photos.length && (
        <Button
          variant="plain"
          label={t('photos.showAll', { count: photos.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {isFull && (
        <AppText variant="meta" color="muted">
          {t('photos.full', { limit, count: others.length })}
        </AppText>
      )}
    </Card>
  );
}

function BurstHeading({
  review,
  photos,
  onLog,
}: Pick<Props, 'review' | 'onLog'> & { photos: number[] }) {
  const observedAt = timeOfPhoto(review, photos[0] ?? -1);
  const [name] = photos.flatMap((index) => review.photos[index]?.names ?? []);
  return (
    <View style={HEADING.row}>
      <View style={HEADING.lines}>
        <AppText variant="strong">
          {name ? t('photos.notLogged', { name }) : t('photos.noEntry')}
        </AppText>
        <AppText variant="meta" color="muted">
          {observedAt ? formatObserved({ observedAt }) : t('photos.noTime')}
        </AppText>
      </View>
      <Button variant="plain" icon="plus" label={t('photos.logIt')} onPress={() => onLog(photos)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, padding: space.md },
  unmatched: {
    borderStyle: 'dashed',
    borderColor: palette.textMuted,
    backgroundColor: palette.background,
  },
}));
