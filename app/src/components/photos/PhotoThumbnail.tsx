import { Image } from 'expo-image';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePhoto } from '../../hooks/usePhoto';
import Icon from '../basics/Icon';
import PhotoFrame from './PhotoFrame';

interface Props {
  photoId: string;
  /** Swaps in the full-size photo once that has loaded, for a frame too big for a thumbnail. */
  sharp?: boolean;
  /** Give it a width, and the height follows. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, uncropped, so that no nose or tail is lost. The control around it carries the label. */
export default function PhotoThumbnail({ photoId, sharp = false, style }: Props) {
  const thumbnail = usePhoto(photoId, 'thumbnail');
  const full = usePhoto(photoId, 'full', sharp);
  const uri = full.uri ?? thumbnail.uri;
  return (
    <PhotoFrame style={style}>
      {uri ? (
        <Image
          testID="photo-thumbnail"
          accessibilityLabel=""
          source={{ uri }}
          contentFit="contain"
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={thumbnail.problem ? 'cloud-download-alt' : 'image'} size={20} />
      )}
    </PhotoFrame>
  );
}
