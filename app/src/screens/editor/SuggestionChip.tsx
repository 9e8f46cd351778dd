import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import RegistrationText from '../../components/basics/RegistrationText';
import Touchable from '../../components/controls/Touchable';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';

interface Props {
  /** A registration that is suggested or was typed, or words that offer a guess. */
  look: 'suggested' | 'typed' | 'guess';
  title: string;
  codes: string;
  label: string;
  isSeen?: boolean;
  place: number;
  onPick: (place: number) => void;
}

/** Its props are plain values, so that a chip that a keystroke leaves alone is not drawn again. */
export default memo(function SuggestionChip(props: Props) {
  const { look, title, codes, label, isSeen, place, onPick } = props;
  const styles = useStyles();
  const isTyped = look === 'typed';
  return (
    <Touchable aria-label={label} onPress={() => onPick(place)} style={[styles.chip, styles[look]]}>
      {look === 'guess' ? (
        <AppText variant="label" color="accent">
          {title}
        </AppText>
      ) : (
        <RegistrationText variant="strong" color={isTyped ? 'on:accent' : 'text'}>
          {title}
        </RegistrationText>
      )}
      <View style={styles.details}>
        {isSeen && <Icon name="eye" size={10} color={isTyped ? 'text' : 'success'} />}
        <AppText variant="meta" color={isTyped ? 'text' : 'muted'}>
          {codes}
        </AppText>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
  },
  suggested: { backgroundColor: palette.inset },
  typed: { backgroundColor: palette.tones.accent.tint, borderColor: palette.tones.accent.tint },
  guess: { borderStyle: 'dashed', borderColor: palette.textMuted },
  details: { ...row, gap: space.xs },
}));
