import { Image } from 'expo-image';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import PhotoFrame from '../../components/photos/PhotoFrame';
import type { InspectedPhoto } from '../../services/photos/inspectPhoto';
import { useSmallCopy } from './useSmallCopy';

interface Props {
  photo: InspectedPhoto;
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail of a file that is not stored yet: the camera's own, where the file has one. */
export default function PickedPhoto({ photo, style }: Props) {
  const uri = useSmallCopy(photo);
  return (
    <PhotoFrame style={style}>
      {uri && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          // Cameras pad their own thumbnail to 4:3 with black bars, which this hides.
          contentFit={photo.preview ? 'cover' : 'contain'}
          recyclingKey={photo.uri}
          cachePolicy="none"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
    </PhotoFrame>
  );
}
