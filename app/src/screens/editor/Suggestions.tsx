import { isServiceSerial } from '@spotting/core/entry/aircraft';
import { isPartialKey, UNKNOWN } from '@spotting/core/entry/registration';
import { memo, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import type { Choices } from '../../services/editor/draft';
import { keyOf } from '../../services/editor/draftValues';
import type { Guess } from '../../services/editor/guesses';
import type { Identity, KnownAircraft } from '../../services/editor/knownAircraft';
import { choosing } from '../../services/editor/offers';
import { row, size, space } from '../../theme/tokens';
import { joinParts } from '../../utils/joinText';
import { describeAircraft } from './describeAircraft';
import { useEditor, useEditorState } from './editorContext';
import SuggestionChip from './SuggestionChip';

interface Offered {
  typedKey: string;
  suggestions: KnownAircraft[];
  guesses: Guess[];
  problem?: string;
}

/** One row under the registration. It keeps its height, so that nothing moves under a thumb. */
export default function Suggestions() {
  const offered = useEditorState(({ values, suggestions, guesses, problems }) => ({
    typedKey: keyOf(values),
    suggestions,
    guesses,
    problem: problems.registrationRaw,
  }));
  // The letter shows at once, and the chips follow unless another letter comes first.
  return <Row offered={useDeferredValue(offered)} />;
}

const Row = memo(function Row({ offered }: { offered: Offered }) {
  const { drafts } = useEditor();
  const { typedKey, suggestions, guesses, problem } = offered;
  if (!problem && suggestions.length + guesses.length > 0) return <Chips {...offered} />;

  const hint = typedKey === UNKNOWN || isPartialKey(typedKey) ? 'finishLater' : 'notListed';
  return (
    <View style={styles.note}>
      <AppText
        role={problem ? 'alert' : undefined}
        variant="small"
        color={problem ? 'error' : 'muted'}
        style={styles.words}
      >
        {problem ?? t(typedKey ? `editor.${hint}` : 'editor.registrationHint')}
      </AppText>
      {!typedKey && (
        <Touchable
          onPress={() => drafts.choose({ registrationRaw: UNKNOWN })}
          style={styles.unknown}
        >
          <AppText variant="label" color="accent">
            {t('editor.registrationUnknown')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

function chipOf(identity: Identity, title: string, choices: Choices) {
  const codes = joinParts(identity.aircraftTypeCode, identity.airlineId);
  const label = t('editor.suggestion', { title, codes, details: describeAircraft(identity) });
  return { title, codes, label, choices };
}

function chipsOf({ typedKey, suggestions, guesses }: Offered) {
  const suggested = suggestions.map((one) => ({
    ...chipOf(one, one.registration, { registrationRaw: one.registration }),
    look: one.key === typedKey ? ('typed' as const) : ('suggested' as const),
    isSeen: one.timesSeen > 0,
  }));
  const guessed = guesses.map(({ like, ...identity }) => {
    const title = like ? t('editor.sameAs', { registration: like }) : t('editor.sameAsLast');
    return {
      ...chipOf(identity, title, choosing(identity)),
      look: 'guess' as const,
      isSeen: false,
    };
  });
  // These two fit many aircraft, though they are typed in full.
  const isWhole = isServiceSerial(typedKey) || isPartialKey(typedKey);
  return isWhole ? [...guessed, ...suggested] : [...suggested, ...guessed];
}

function Chips(offered: Offered) {
  const { drafts } = useEditor();
  const strip = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    // Scrolling makes a browser lay the page out, so it is not done for every letter.
    if (isScrolled.current) strip.current?.scrollTo({ x: 0, animated: false });
  }, [offered.typedKey]);

  const chips = chipsOf(offered);
  const shown = useRef(chips);
  useEffect(() => {
    shown.current = chips;
  });
  const pick = useCallback(
    (place: number) => drafts.choose(shown.current[place]?.choices ?? {}),
    [drafts],
  );
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label={t('editor.suggestions')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.x > 0)}
      scrollEventThrottle={100}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {/* Keyed by place, so that a keystroke changes the chips' text and does not build new ones. */}
      {chips.map(({ look, title, codes, label, isSeen }, place) => (
        <SuggestionChip
          key={place}
          {...{ look, title, codes, label, isSeen, place }}
          onPick={pick}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  note: { ...row, gap: space.sm, minHeight: size.touch },
  words: { flex: 1 },
  unknown: { justifyContent: 'center', maxWidth: '65%' },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { gap: 6, paddingHorizontal: space.gutter },
});
