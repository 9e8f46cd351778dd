import { ActivityIndicator } from 'react-native';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { centered, radius, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import Touchable, { type TouchableProps } from '../controls/Touchable';
import { PHOTO_SHAPE, THUMBNAIL_WIDTH } from './PhotoFrame';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  busy?: boolean;
}

/** The dashed box where another photo would go. */
export default function AddPhotoBox({ icon, label, busy, style, ...props }: Props) {
  const { accent } = usePalette();
  return (
    <Touchable aria-label={label} {...props} disabled={busy} style={[useStyles().box, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <AppText variant="meta" color="muted">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    ...centered,
    gap: space.xs,
    paddingHorizontal: space.xs,
    minWidth: THUMBNAIL_WIDTH,
    minHeight: THUMBNAIL_WIDTH / PHOTO_SHAPE,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textMuted,
  },
}));
