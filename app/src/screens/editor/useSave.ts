import { useNavigation } from '@react-navigation/native';
import { isUnidentified } from '@spotting/core/entry/aircraft';
import { registrationKey } from '@spotting/core/entry/registration';
import { UNLISTED } from '@spotting/core/reference/records';
import { registrationOf } from '../../hooks/useRegistration';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { vibrate } from '../../services/haptics/vibrate';
import type { EditorSession, Saved } from '../../store/editor/editorSession';
import { useLogbook } from '../../store/logbookStore';
import { dismissToast, showToast } from '../../store/toastStore';
import { joinParts } from '../../utils/joinText';
import { useEditor } from './editorContext';

export type Save = (then: 'next' | 'close') => void;

function announce(session: EditorSession, saved: Saved): void {
  if (saved.draft.original) return showToast({ message: t('editor.changesSaved') });
  const entry = { ...saved.fields, registrationKey: registrationKey(saved.fields.registrationRaw) };
  const registration = isUnidentified(entry) ? t('editor.unidentified') : registrationOf(entry);
  const news = [
    t('editor.logged', { registration }),
    useLogbook.getState().open?.index.sightingsOf(entry).length === 1 && t('editor.new'),
    entry.aircraftTypeCode === UNLISTED && t('pickers.typeUnknown'),
  ];
  const undo = () =>
    session.undo(saved).then(
      () => showToast({ message: t('editor.undone', { registration }), tone: 'neutral' }),
      () => showToast({ message: t('editor.undoFailed'), tone: 'error' }),
    );
  showToast({
    message: joinParts(...news),
    action: { label: t('common.undo'), onPress: () => void undo() },
  });
}

export function useSave({ onNext, onRefused }: Record<'onNext' | 'onRefused', () => void>): Save {
  const session = useEditor();
  const navigation = useNavigation<ScreenProps<'EntryEditor'>['navigation']>();

  async function save(then: 'next' | 'close'): Promise<void> {
    const outcome = await session.save(then);
    if (outcome.status === 'ignored') return;
    // The last entry's "logged" would read as if it were about this one.
    dismissToast();
    if (outcome.status === 'freeLimit') navigation.navigate('Paywall');
    if (outcome.status === 'refused') {
      vibrate('Error');
      onRefused();
    }
    if (outcome.status !== 'saved') return;

    vibrate('Success');
    announce(session, outcome);
    if (then === 'close') return navigation.goBack();
    // New params redraw the whole navigator.
    if (outcome.draft.prefill) navigation.setParams({ prefill: undefined });
    onNext();
  }
  return (then) => void save(then);
}
