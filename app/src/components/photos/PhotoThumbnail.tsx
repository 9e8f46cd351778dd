import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhoto } from '../../hooks/usePhoto';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, size } from '../../theme/tokens';
import Icon from '../basics/Icon';

interface Props {
  photoId: string;
  /** Swaps in the full-size photo once that has loaded, for a frame too big for a thumbnail. */
  sharp?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A cropped photo, 72 points square unless styled. The control around it carries the label. */
export default function PhotoThumbnail({ photoId, sharp = false, style }: Props) {
  const styles = useStyles();
  const thumbnail = usePhoto(photoId, 'thumbnail');
  const full = usePhoto(photoId, 'full', sharp);
  const uri = full.uri ?? thumbnail.uri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          testID="photo-thumbnail"
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={thumbnail.problem ? 'cloud-download-alt' : 'image'} size={20} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    ...centered,
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: palette.tones.neutral.tint,
  },
}));
