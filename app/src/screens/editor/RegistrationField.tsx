import { dayOf } from '@spotting/core/entry/entry';
import { MAX_REGISTRATION_LENGTH } from '@spotting/core/entry/fields';
import { registrationKey, registrationProblem } from '@spotting/core/entry/registration';
import { useIsFocused } from '@react-navigation/native';
import { useState, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import AppText from '../../components/basics/AppText';
import IconButton from '../../components/controls/IconButton';
import InputBox from '../../components/fields/InputBox';
import { t } from '../../i18n/t';
import { clockAt } from '../../services/editor/draftTime';
import { suggestAircraft } from '../../services/editor/knownAircraft';
import { aircraftSources } from '../../store/editor/aircraftSources';
import { getRoomForEntries, getSightings, useLogbook } from '../../store/logbookStore';
import { MONO_FONT, row, space } from '../../theme/tokens';
import { formatDate } from '../../utils/formatDate';
import { airportShortLabel } from '../../utils/referenceNames';
import { useEditor, useEditorState } from './editorContext';
import Suggestions from './Suggestions';

// Both keep the digits and letters on one Latin layout, with no row of predictions.
const KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

/** How often and where an aircraft was seen, the entry being edited aside. */
function describeSightings(key: string, ownId: string): string | undefined {
  const others = (getSightings().get(key) ?? []).filter(({ id }) => id !== ownId);
  const [last] = others;
  if (!last) return undefined;
  const isToday = dayOf(last) === clockAt(Date.now(), last.airportIcao).date;
  return t('editor.seen', {
    count: others.length,
    date: isToday ? t('editor.seenToday') : formatDate(last.observedAt),
    place: airportShortLabel(last.airportIcao),
  });
}

interface Props {
  ref: Ref<TextInput>;
  onSubmit: () => void;
}

export default function RegistrationField({ ref, onSubmit }: Props) {
  const { drafts } = useEditor();
  const { typed, problem, id, isEdit } = useEditorState(({ values, problems, draft }) => ({
    typed: values.registrationRaw ?? '',
    problem: problems.registrationRaw,
    id: draft.id,
    isEdit: draft.original !== undefined,
  }));
  const key = registrationKey(typed);
  const seen = useLogbook(() => describeSightings(key, id));
  const suggestions = suggestAircraft(key, aircraftSources);
  const isHalfTyped = suggestions.length > 0 && suggestions[0]?.key !== key;
  const isNew = !seen && !isEdit && !isHalfTyped && !registrationProblem(typed);
  const isOnTop = useIsFocused();
  // The keyboard must not come up over the paywall.
  const [autoFocus] = useState(() => isOnTop && !isEdit && getRoomForEntries() > 0);
  const type = (registrationRaw: string) => drafts.choose({ registrationRaw });
  const label = t('editor.registration');

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <AppText aria-live="polite" variant="label" color={isNew ? 'success' : 'text'}>
          {isNew ? t('editor.new') : seen}
        </AppText>
      </View>
      <InputBox
        ref={ref}
        aria-label={label}
        value={typed}
        onChangeText={type}
        onSubmitEditing={onSubmit}
        invalid={problem !== undefined}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={MAX_REGISTRATION_LENGTH}
        style={styles.input}
        trailing={
          typed !== '' && (
            <IconButton
              icon="times-circle"
              color="muted"
              label={t('common.clear', { label })}
              onPress={() => type('')}
            />
          )
        }
      />
      <Suggestions suggestions={suggestions} typedKey={key} problem={problem} onPick={type} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: -6 },
  labels: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  input: { fontFamily: MONO_FONT, fontSize: 24, paddingVertical: space.sm },
});
