import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import RegistrationText from '../basics/RegistrationText';
import Touchable from '../controls/Touchable';

export interface RowWords {
  key: string;
  title: string;
  subtitle?: string;
  /** A short code, shown at the right. */
  code?: string;
}

interface Props {
  row: RowWords;
  selectedKey?: string;
  onPress: () => void;
}

export default function PickerRow({
  row: { key, title, subtitle, code },
  selectedKey,
  onPress,
}: Props) {
  const styles = useStyles();
  const selected = key === selectedKey;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.names}>
        <AppText variant="strong" color={selected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="check" size={14} color="accent" />}
      {code ? (
        <RegistrationText variant="small" color="muted">
          {code}
        </RegistrationText>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    ...row,
    gap: space.md,
    minHeight: 56,
    marginHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  names: { flex: 1 },
}));
