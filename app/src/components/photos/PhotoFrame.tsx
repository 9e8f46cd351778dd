import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius } from '../../theme/tokens';

/** The shape of a camera's sensor, and so of most photos of aircraft. */
export const PHOTO_SHAPE = 3 / 2;
export const THUMBNAIL_WIDTH = 84;

export default function PhotoFrame({ style, ...props }: ViewProps) {
  return <View aria-hidden {...props} style={[useStyles().frame, style]} />;
}

const useStyles = themedStyles((palette) => ({
  frame: {
    ...centered,
    width: THUMBNAIL_WIDTH,
    aspectRatio: PHOTO_SHAPE,
    borderRadius: radius.tag,
    overflow: 'hidden',
    backgroundColor: palette.tones.neutral.tint,
  },
}));
