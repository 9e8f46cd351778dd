import { useIsFocused } from '@react-navigation/native';
import { MAX_REGISTRATION_LENGTH } from '@spotting/core/entry/fields';
import { memo, useCallback, useState, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import AppText from '../../components/basics/AppText';
import IconButton from '../../components/controls/IconButton';
import InputBox from '../../components/fields/InputBox';
import { t } from '../../i18n/t';
import { getRoomForEntries } from '../../store/logbookStore';
import { MONO_FONT, row, space } from '../../theme/tokens';
import { useEditor, useEditorState } from './editorContext';
import SightingStatus from './SightingStatus';
import Suggestions from './Suggestions';

// Both keep the digits and letters on one Latin layout, with no row of predictions.
const KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

interface Props {
  ref: Ref<TextInput>;
  onSubmit: () => void;
}

/** Each of its parts follows the draft by itself, so that a keystroke redraws only what it changes. */
export default function RegistrationField(props: Props) {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="muted">
          {t('editor.registration')}
        </AppText>
        <SightingStatus />
      </View>
      <RegistrationInput {...props} />
      <Suggestions />
    </View>
  );
}

function RegistrationInput({ ref, onSubmit }: Props) {
  const { drafts } = useEditor();
  const { typed, invalid } = useEditorState(({ values, problems }) => ({
    typed: values.registrationRaw ?? '',
    invalid: problems.registrationRaw !== undefined,
  }));
  const isOnTop = useIsFocused();
  // The keyboard must not come up over the paywall.
  const [autoFocus] = useState(() => isOnTop && !drafts.draft.original && getRoomForEntries() > 0);
  const type = useCallback(
    (registrationRaw: string) => drafts.choose({ registrationRaw }),
    [drafts],
  );
  return (
    <InputBox
      ref={ref}
      aria-label={t('editor.registration')}
      value={typed}
      onChangeText={type}
      onSubmitEditing={onSubmit}
      invalid={invalid}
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
      trailing={typed !== '' && <ClearButton onType={type} />}
    />
  );
}

const ClearButton = memo(function ClearButton({ onType }: { onType: (text: string) => void }) {
  return (
    <IconButton
      icon="times-circle"
      color="muted"
      label={t('common.clear', { label: t('editor.registration') })}
      onPress={() => onType('')}
    />
  );
});

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: -6 },
  labels: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  input: { fontFamily: MONO_FONT, fontSize: 24, paddingVertical: space.sm },
});
