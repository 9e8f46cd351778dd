import type { IconName } from '../../components/basics/Icon';
import IconButton from '../../components/controls/IconButton';
import { themedStyles } from '../../theme/themedStyles';
import { radius, size, space } from '../../theme/tokens';

interface Props {
  icon: IconName;
  label: string;
  /** In the column at the map's bottom right, counted from the bottom. */
  place: number;
  onPress: () => void;
}

export default function MapButton({ place, ...button }: Props) {
  const bottom = space.xl + place * (size.touch + space.sm);
  return <IconButton repeats {...button} style={[useStyles().button, { bottom }]} />;
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: palette.shadow,
  },
}));
