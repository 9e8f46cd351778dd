import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { useFieldStyles } from '../../components/fields/Field';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';

/** A word joiner keeps “787-8” on one line. */
const UNBROKEN_HYPHEN = '-\u2060';

export type TileName = 'airline' | 'type' | 'airport';

interface Props {
  name: TileName;
  value?: string;
  /** The part of the value that matters, for a tile that shares its row. It is never cut short. */
  essence?: string;
  invalid?: boolean;
  stacked: boolean;
  onPress: (name: TileName) => void;
}

export default memo(function Tile({ name, value, essence, invalid, stacked, onPress }: Props) {
  const styles = useStyles();
  const look = useFieldStyles();
  const label = t(`editor.${name}`);
  const whole = value || t(name === 'airline' ? 'editor.none' : 'editor.choose');
  return (
    <Touchable
      aria-label={`${label}: ${whole}`}
      onPress={() => onPress(name)}
      style={[look.box, styles.tile, !stacked && styles.third, invalid && look.invalid]}
    >
      <View style={styles.heading}>
        <AppText variant="meta" color="muted">
          {label}
        </AppText>
        <Icon name="chevron-down" size={10} />
      </View>
      <AppText variant="label" color={value ? 'text' : 'muted'} numberOfLines={essence ? 0 : 2}>
        {((!stacked && essence) || whole).replaceAll('-', UNBROKEN_HYPHEN)}
      </AppText>
    </Touchable>
  );
});

const useStyles = themedStyles(() => ({
  tile: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  // Room for two lines, whatever is in them.
  third: { flex: 1, minHeight: 62 },
  heading: { ...row, justifyContent: 'space-between' },
}));
