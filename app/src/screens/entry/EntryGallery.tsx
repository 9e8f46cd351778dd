import { MAX_PHOTOS_PER_ENTRY, type Entry } from '@spotting/core/entry/entry';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AddPhotoBox from '../../components/photos/AddPhotoBox';
import PhotoCaption from '../../components/photos/PhotoCaption';
import PhotosLocked from '../../components/photos/PhotosLocked';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail';
import PhotoViewer from '../../components/photos/PhotoViewer';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { addPhotosToEntry } from '../../store/photos/addToEntry';
import { useIsPro } from '../../store/sessionStore';
import { radius, size, space } from '../../theme/tokens';

/** The cover, large, over the other photos and the box that adds one. */
export default function EntryGallery({ entry }: { entry: Entry }) {
  const isPro = useIsPro();
  const [viewing, setViewing] = useState<number>();
  const adding = useBusyAction(() => addPhotosToEntry(entry.id));
  const { photoIds } = entry;
  const total = photoIds.length;
  const hasRoom = !entry.deletedAt && total < MAX_PHOTOS_PER_ENTRY;

  if (!isPro) return total > 0 && <PhotosLocked count={total} />;
  if (total === 0 && !hasRoom) return null;
  return (
    <View style={styles.gallery}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photoView.position', { number: index + 1, total })}
          onPress={() => setViewing(index)}
          style={index === 0 && styles.wide}
        >
          <PhotoThumbnail
            photoId={photoId}
            sharp={index === 0}
            style={index === 0 && styles.cover}
          />
        </Touchable>
      ))}
      {hasRoom && (
        <AddPhotoBox
          icon="camera"
          label={t('photos.addOne')}
          {...adding}
          style={total < 2 && styles.strip}
        />
      )}
      {viewing !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          startIndex={viewing}
          onClose={() => setViewing(undefined)}
          renderFooter={(photoId) => <PhotoCaption entry={entry} photoId={photoId} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  wide: { width: '100%' },
  cover: { width: '100%', borderRadius: radius.card },
  strip: { width: '100%', minHeight: size.touch, flexDirection: 'row', gap: space.sm },
});
