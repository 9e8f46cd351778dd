import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Entry } from '@spotting/core/entry/entry';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import { useIsPro } from '../../store/sessionStore';
import { size, space } from '../../theme/tokens';
import { formatDate } from '../../utils/formatDate';
import RegistrationText from '../basics/RegistrationText';
import Touchable from '../controls/Touchable';
import ProLocked from '../status/ProLocked';
import StateCard from '../status/StateCard';
import PhotoCaption from './PhotoCaption';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

const NARROWEST_TILE = 120;
const GAP = 3;

interface WallPhoto {
  id: string;
  entry: Entry;
}

interface Props {
  entries: readonly Entry[];
  header?: ReactElement;
}

/** Every photo of these entries, in their order. The viewer swipes through them all. */
export default function PhotoWall({ entries, header }: Props) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const columns = Math.floor(Math.min(useWindowDimensions().width, size.content) / NARROWEST_TILE);
  const [viewing, setViewing] = useState<number>();
  const photos = useMemo(() => {
    const all: WallPhoto[] = [];
    if (isPro)
      for (const entry of entries) for (const id of entry.photoIds) all.push({ id, entry });
    return all;
  }, [entries, isPro]);
  const renderItem = useCallback(
    ({ item, index }: { item: WallPhoto; index: number }) => (
      <Tile {...item} index={index} onOpen={setViewing} />
    ),
    [],
  );

  const renderCaption = (photoId: string, index: number) => {
    const entry = photos[index]?.entry;
    if (!entry) return null;
    const openEntry = () => {
      setViewing(undefined);
      navigation.navigate('EntryDetail', { entryId: entry.id });
    };
    return <PhotoCaption entry={entry} photoId={photoId} onOpenEntry={openEntry} />;
  };

  return (
    <>
      <FlashList
        testID="photo-wall"
        data={photos}
        numColumns={columns}
        renderItem={renderItem}
        keyExtractor={({ id, entry }) => entry.id + id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            {isPro ? (
              <StateCard
                icon="images"
                title={t('photos.wallEmpty')}
                message={t('photos.wallEmptyHint')}
              />
            ) : (
              <ProLocked title={t('detail.photos')} message={t('editor.photosArePro')} />
            )}
          </View>
        }
        contentContainerStyle={styles.wall}
      />
      {viewing !== undefined && photos.length > 0 && (
        <PhotoViewer
          photoIds={photos.map(({ id }) => id)}
          startIndex={viewing}
          onClose={() => setViewing(undefined)}
          renderFooter={renderCaption}
        />
      )}
    </>
  );
}

type TileProps = WallPhoto & { index: number; onOpen: (index: number) => void };

const Tile = memo(function Tile({ id, entry, index, onOpen }: TileProps) {
  const registration = useRegistration(entry);
  const number = entry.photoIds.indexOf(id) + 1;
  const date = formatDate(entry.observedAt);
  return (
    <Touchable
      aria-label={t('photos.wallTile', { registration, date, number })}
      onPress={() => onOpen(index)}
      style={styles.tile}
    >
      <PhotoThumbnail photoId={id} style={styles.photo} />
      <RegistrationText variant="meta" color="muted" numberOfLines={1}>
        {registration}
      </RegistrationText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  wall: { paddingHorizontal: space.gutter - GAP, paddingBottom: size.floatingClearance },
  empty: { padding: GAP },
  tile: { gap: 2, padding: GAP },
  photo: { width: '100%' },
});
