import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import { useEffect } from 'react';
import Notice from '../../components/status/Notice';
import { useTickingNow } from '../../hooks/useTickingNow';
import { t } from '../../i18n/t';
import { hasChanges } from '../../services/editor/draft';
import { draftTime, heldSince } from '../../services/editor/draftTime';
import { getRoomForEntries, useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';
import { formatDate, formatObserved } from '../../utils/formatDate';
import { useEditor, useEditorState } from './editorContext';

export default function EditorNotices() {
  const session = useEditor();
  const { restored, isEdit, canUndo } = useEditorState(({ restored, discarded, draft }) => ({
    restored,
    isEdit: draft.original !== undefined,
    // Undo would overwrite whatever has been typed since.
    canUndo: discarded !== undefined && !hasChanges(draft),
  }));
  return (
    <>
      <NotNow />
      {!isEdit && <FreeLimit />}
      {restored && (
        <Notice
          icon="history"
          message={t('editor.restored')}
          action={{ label: t('editor.startOver'), onPress: () => void session.startOver() }}
        />
      )}
      {canUndo && (
        <Notice
          icon="eraser"
          message={t('editor.startedOver')}
          action={{ label: t('common.undo'), onPress: () => void session.drafts.bringBack() }}
        />
      )}
    </>
  );
}

/** The date fields may be out of sight, so a date that the user did not just set is said here. */
function NotNow() {
  const { drafts } = useEditor();
  const now = useTickingNow();
  const dated = useEditorState(({ draft, values }) => {
    if (heldSince(draft, now)) return formatObserved(draftTime(draft, values.airportIcao, now));
    return !draft.chosen.when && draft.carried.date && formatDate(draft.carried.date);
  });
  if (!dated) return null;
  return (
    <Notice
      tone="accent"
      icon="calendar-alt"
      message={t('editor.dated', { date: dated })}
      action={{ label: t('editor.useNow'), onPress: () => drafts.setToNow() }}
    />
  );
}

function FreeLimit() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isFull = useLogbook(() => !isPro && getRoomForEntries() === 0);
  // Only on opening: the entry that fills the logbook is not followed by a sales pitch.
  useEffect(() => {
    if (navigation.isFocused() && getRoomForEntries() === 0) navigation.navigate('Paywall');
  }, [navigation]);

  if (!isFull) return null;
  return (
    <Notice
      tone="accent"
      icon="crown"
      message={t('editor.full', { limit: FREE_ENTRY_LIMIT })}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
