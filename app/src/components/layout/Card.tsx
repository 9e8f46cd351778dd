import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import Touchable from '../controls/Touchable';

interface Props extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export default function Card({ style, onPress, ...props }: Props) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.card,
  },
}));
