import { View } from 'react-native';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import type { InspectedPhoto } from '../../services/photos/inspectPhoto';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, space } from '../../theme/tokens';
import PickedPhoto from './PickedPhoto';

const MARKS = {
  doubtful: { icon: 'question', ink: 'onAccent' },
  leftOut: { icon: 'ban', ink: 'text' },
} as const;

interface Props {
  photo: InspectedPhoto;
  mark?: keyof typeof MARKS;
  label?: string;
  onPress: () => void;
}

/** Three to a row. */
export default function ReviewTile({ photo, mark, label = photo.name, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={mark ? t(`photos.tile.${mark}`, { name: label }) : label}
      onPress={onPress}
      style={styles.tile}
    >
      <PickedPhoto photo={photo} style={[styles.photo, mark === 'leftOut' && styles.faded]} />
      {mark && (
        <View style={[styles.mark, styles[mark]]}>
          <Icon name={MARKS[mark].icon} size={11} color={MARKS[mark].ink} />
        </View>
      )}
    </Touchable>
  );
}

export const TILE_GRID = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: '2%',
  rowGap: 6,
} as const;

const useStyles = themedStyles((palette) => ({
  tile: { width: '31.9%' },
  photo: { width: '100%' },
  faded: { opacity: 0.35 },
  mark: {
    ...centered,
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: 22,
    height: 22,
    borderRadius: radius.round,
  },
  doubtful: { backgroundColor: palette.accent },
  leftOut: { backgroundColor: palette.background },
}));
