import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import RegistrationText from '../../components/basics/RegistrationText';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import type { KnownAircraft } from '../../services/editor/knownAircraft';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, size, space } from '../../theme/tokens';
import { describeAircraft } from './describeAircraft';

interface Props {
  suggestions: KnownAircraft[];
  typedKey: string;
  problem?: string;
  onPick: (registration: string) => void;
}

/** One row under the registration. It keeps its height, so that nothing moves under a thumb. */
export default function Suggestions({ suggestions, typedKey, problem, onPick }: Props) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    strip.current?.scrollTo({ x: 0, animated: false });
  }, [typedKey]);

  if (problem || suggestions.length === 0) {
    return (
      <View style={styles.note}>
        <AppText
          role={problem ? 'alert' : undefined}
          variant="small"
          color={problem ? 'error' : 'muted'}
        >
          {problem ?? t(typedKey ? 'editor.notListed' : 'editor.registrationHint')}
        </AppText>
      </View>
    );
  }

  // Keyed by place, so that a keystroke changes the chips' text and does not build new ones.
  const chip = (aircraft: KnownAircraft, place: number) => {
    const { key, registration, aircraftTypeCode, airlineId, timesSeen } = aircraft;
    const codes = [aircraftTypeCode, airlineId].filter(Boolean).join(' · ');
    const isTyped = key === typedKey;
    return (
      <Touchable
        key={place}
        aria-label={t('editor.suggestion', {
          registration,
          codes,
          details: describeAircraft(aircraft),
        })}
        onPress={() => onPick(registration)}
        style={[styles.chip, isTyped && styles.typed]}
      >
        <RegistrationText variant="strong" color={isTyped ? 'on:accent' : 'text'}>
          {registration}
        </RegistrationText>
        <View style={styles.details}>
          {timesSeen > 0 && <Icon name="eye" size={10} color={isTyped ? 'text' : 'success'} />}
          <AppText variant="meta" color={isTyped ? 'text' : 'muted'}>
            {codes}
          </AppText>
        </View>
      </Touchable>
    );
  };
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label={t('editor.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(chip)}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { minHeight: size.touch, justifyContent: 'center' },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: 6, paddingHorizontal: space.gutter },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  typed: { backgroundColor: palette.tones.accent.tint, borderColor: palette.tones.accent.tint },
  details: { ...row, gap: space.xs },
}));
