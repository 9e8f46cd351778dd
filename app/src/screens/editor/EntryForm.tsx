import type { FieldName } from '@spotting/core/entry/fields';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import FormScreen from '../../components/layout/FormScreen';
import { onceWindowHasFocus } from '../../hooks/modalFocus';
import { useRegisters } from '../../store/registerStore';
import { space } from '../../theme/tokens';
import DetailFields from './DetailFields';
import { useEditor } from './editorContext';
import EditorNotices from './EditorNotices';
import IdentityTiles from './IdentityTiles';
import KindAndRoute from './KindAndRoute';
import MoreFields, { MORE_FIELDS } from './MoreFields';
import OtherVersions from './OtherVersions';
import PhotoSection from './PhotoSection';
import RegistrationField from './RegistrationField';
import SaveBar from './SaveBar';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';
import WhenFields from './WhenFields';

/** What a quick entry needs comes first, so that it all fits above the keyboard. */
export default function EntryForm({ title }: { title: string }) {
  const session = useEditor();
  const { drafts } = session;
  const isEdit = drafts.draft.original !== undefined;
  const registration = useRef<TextInput>(null);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useRef<View>(null);
  const when = useRef<View>(null);
  const details = useRef<View>(null);
  const more = useRef<View>(null);

  const focusRegistration = () => {
    registration.current?.focus();
    scroll.current?.scrollTo({ y: 0, animated: false });
  };
  const showProblem = () => {
    const { problems, photoTrouble } = drafts.state.getState();
    if (problems.registrationRaw) return focusRegistration();
    if (problems.airportIcao) return scroll.current?.scrollTo({ y: 0 });
    const has = (...names: FieldName[]) => names.some((name) => problems[name]);
    const part = has('observedAt') ? when : has('notes', 'flightNumber') ? details : more;
    if (part === more && !has(...MORE_FIELDS)) return photoTrouble && scroll.current?.scrollToEnd();
    Keyboard.dismiss();
    if (form.current)
      part.current?.measureLayout(form.current, (_, y) => scroll.current?.scrollTo({ y }));
  };
  const save = useSave({ onNext: focusRegistration, onRefused: showProblem });
  useLeaveGuard();
  // The registers arrive a moment after the app starts.
  useEffect(() => useRegisters.subscribe(() => drafts.lookUpAgain()), [drafts]);

  const submit = () => {
    session.completeRegistration();
    save(isEdit ? 'close' : 'next');
  };
  return (
    <FormScreen title={title} scrollRef={scroll} footer={<SaveBar isEdit={isEdit} onSave={save} />}>
      <View ref={form} style={styles.part}>
        <RegistrationField ref={registration} onSubmit={submit} />
        <IdentityTiles
          onPicked={isEdit ? undefined : () => onceWindowHasFocus(focusRegistration)}
        />
        <OtherVersions />
        <EditorNotices />
        <KindAndRoute />
        <View ref={when} style={styles.part}>
          <WhenFields />
        </View>
        <View ref={details} style={styles.part}>
          <DetailFields />
        </View>
        <View ref={more} style={styles.part}>
          <MoreFields />
        </View>
      </View>
      <PhotoSection onGrown={() => scroll.current?.scrollToEnd()} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ part: { gap: space.md } });
