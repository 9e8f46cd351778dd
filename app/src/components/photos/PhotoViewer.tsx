import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { column, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import IconButton from '../controls/IconButton';
import GestureRoot from '../layout/GestureRoot';
import ModalLayer from '../overlays/ModalLayer';
import FullPhoto from './FullPhoto';

interface Props {
  photoIds: readonly string[];
  startIndex: number;
  onClose: () => void;
  /** Shown under the photo in view. */
  renderFooter?: (photoId: string, index: number) => ReactNode;
}

/** Photos on the whole screen, one swipe apart. Mount it to open it. */
export default function PhotoViewer({ photoIds, startIndex, onClose, renderFooter }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(startIndex);
  const total = photoIds.length;
  const index = Math.max(0, Math.min(page, total - 1));
  const photoId = photoIds[index];
  const first = Math.max(0, index - 1);
  const positionOf = (at: number) => t('photoView.position', { number: at + 1, total });
  const turnTo = (to: number) => {
    setPage(to);
    pager.current?.scrollTo({ x: to * width, animated: false });
  };

  return (
    <ModalLayer label={t('detail.photos')} onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureRoot
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <IconButton
          icon="times"
          color="onPhoto"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
        <ScrollView
          ref={pager}
          testID="photo-pager"
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() => turnTo(index)}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {/* Only three pages exist, so that a wall's thousands cost no more than an entry's six. */}
          <View style={[styles.pages, { width: total * width, paddingLeft: first * width }]}>
            {photoIds.slice(first, index + 2).map((id, at) => (
              <View key={first + at} style={{ width }}>
                <FullPhoto
                  photoId={id}
                  label={positionOf(first + at)}
                  inView={first + at === index}
                />
              </View>
            ))}
          </View>
        </ScrollView>
        {photoId && renderFooter?.(photoId, index)}
        <View style={styles.bar}>
          <IconButton
            repeats
            icon="chevron-left"
            color="onPhoto"
            label={t('photoView.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <AppText aria-live="polite" variant="label" color="onPhoto">
            {positionOf(index)}
          </AppText>
          <IconButton
            repeats
            icon="chevron-right"
            color="onPhoto"
            label={t('photoView.next')}
            disabled={index === total - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      </GestureRoot>
    </ModalLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.photoBackdrop },
  close: { alignSelf: 'flex-end', margin: space.sm },
  pages: { flexDirection: 'row', height: '100%' },
  bar: { ...column, ...row, justifyContent: 'space-between', padding: space.sm },
}));
