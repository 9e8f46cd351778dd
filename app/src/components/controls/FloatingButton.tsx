import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, size, space } from '../../theme/tokens';
import Icon from '../basics/Icon';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
}

/** The "+" button. Pad the list under it by `size.floatingClearance`. */
export default function FloatingButton({ label, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={22} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    ...centered,
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
    boxShadow: palette.shadow,
  },
}));
