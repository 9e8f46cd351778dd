import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import GestureRoot from '../../components/layout/GestureRoot';
import { PHOTO_SHAPE } from '../../components/photos/PhotoFrame';
import PinchToZoom from '../../components/photos/PinchToZoom';
import type { PickedFile } from '../../services/storage/pickedFile';
import { themedStyles } from '../../theme/themedStyles';
import { radius } from '../../theme/tokens';

/** The rest of the window is for the keyboard and the field under the photo. */
const SHARE_OF_WINDOW = 0.3;

/** A picked file, large enough to read a registration from, with pinch to zoom. */
export default function EnlargedPhoto({ photo }: { photo: PickedFile }) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    // On Android a modal is a window of its own, outside the app's gesture root.
    <GestureRoot style={[styles.frame, { maxHeight }]}>
      <PinchToZoom>
        <Image
          accessible
          accessibilityLabel={photo.name}
          source={{ uri: photo.uri }}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </PinchToZoom>
    </GestureRoot>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_SHAPE,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palette.photoBackdrop,
  },
}));
