import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import FormScreen from '../../components/layout/FormScreen';
import { onceWindowHasFocus } from '../../hooks/modalFocus';
import DetailFields from './DetailFields';
import { useEditor } from './editorContext';
import EditorNotices from './EditorNotices';
import IdentityTiles from './IdentityTiles';
import KindAndRoute from './KindAndRoute';
import PhotoSection from './PhotoSection';
import RegistrationField from './RegistrationField';
import SaveBar from './SaveBar';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';
import WhenFields from './WhenFields';

/** What a quick entry needs comes first, so that it all fits above the keyboard. */
export default function EntryForm({ title }: { title: string }) {
  const { drafts } = useEditor();
  const isEdit = drafts.draft.original !== undefined;
  const registration = useRef<TextInput>(null);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const focusRegistration = () => {
    registration.current?.focus();
    scroll.current?.scrollTo({ y: 0, animated: false });
  };
  const showProblem = () => {
    const { problems, photoTrouble } = drafts.state.getState();
    if (problems.registrationRaw) focusRegistration();
    else if (Object.keys(problems).length > 0) scroll.current?.scrollTo({ y: 0 });
    else if (photoTrouble) scroll.current?.scrollToEnd();
  };
  const save = useSave({ onNext: focusRegistration, onRefused: showProblem });
  useLeaveGuard();

  return (
    <FormScreen title={title} scrollRef={scroll} footer={<SaveBar isEdit={isEdit} onSave={save} />}>
      <RegistrationField ref={registration} onSubmit={() => save(isEdit ? 'close' : 'next')} />
      <IdentityTiles onPicked={isEdit ? undefined : () => onceWindowHasFocus(focusRegistration)} />
      <EditorNotices />
      <KindAndRoute />
      <WhenFields />
      <DetailFields />
      <PhotoSection onGrown={() => scroll.current?.scrollToEnd()} />
    </FormScreen>
  );
}
