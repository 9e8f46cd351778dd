import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PhotosLocked from '../../components/photos/PhotosLocked';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail';
import PhotoViewer from '../../components/photos/PhotoViewer';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { useIsPro } from '../../store/sessionStore';
import { radius, space } from '../../theme/tokens';

/** The cover, large, over the other photos. Each opens the viewer. */
export default function EntryGallery({ photoIds }: { photoIds: readonly string[] }) {
  const isPro = useIsPro();
  const [viewing, setViewing] = useState<number>();
  const total = photoIds.length;

  if (total === 0) return null;
  if (!isPro) return <PhotosLocked count={total} />;
  return (
    <View style={styles.gallery}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photoView.position', { number: index + 1, total })}
          onPress={() => setViewing(index)}
          style={index === 0 ? styles.cover : styles.small}
        >
          <PhotoThumbnail photoId={photoId} sharp={index === 0} style={styles.photo} />
        </Touchable>
      ))}
      {viewing !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          startIndex={viewing}
          onClose={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: '2%' },
  cover: { width: '100%', aspectRatio: 3 / 2 },
  // Five fit a row, so a full set of six takes two.
  small: { width: '18.3%', aspectRatio: 1 },
  photo: { width: '100%', height: '100%', borderRadius: radius.card },
});
