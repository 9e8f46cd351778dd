import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePhoto } from '../../hooks/usePhoto';
import { t } from '../../i18n/t';
import { usePalette } from '../../theme/themedStyles';
import { centered, column, space } from '../../theme/tokens';
import Notice from '../status/Notice';
import PinchToZoom from './PinchToZoom';

interface Props {
  photoId: string;
  label: string;
  /** The full size is fetched only for the photo that is being looked at. */
  inView: boolean;
}

/** One photo, uncropped. Its thumbnail stands in until the full size is on this phone. */
export default function FullPhoto({ photoId, label, inView }: Props) {
  const palette = usePalette();
  const thumbnail = usePhoto(photoId, 'thumbnail');
  const full = usePhoto(photoId, 'full', inView);
  const uri = full.uri ?? thumbnail.uri;
  const retry = () => {
    if (thumbnail.problem) thumbnail.retry();
    full.retry();
  };
  return (
    <View aria-hidden={!inView} style={styles.page}>
      {uri && (
        <PinchToZoom>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        </PinchToZoom>
      )}
      {inView && !full.uri && !full.problem && (
        <ActivityIndicator
          aria-label={t('photoView.loading')}
          size="large"
          color={palette.onPhoto}
        />
      )}
      {inView && full.problem && (
        <View style={styles.problem}>
          <Notice
            tone="neutral"
            icon="cloud-download-alt"
            message={t(`photoView.problem.${full.problem}`)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...centered, flex: 1 },
  problem: { ...column, position: 'absolute', bottom: 0, padding: space.gutter },
});
