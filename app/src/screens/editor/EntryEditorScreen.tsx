import { useEffect, useState } from 'react';
import Screen from '../../components/layout/Screen';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import type { EditorRequest } from '../../services/editor/draft';
import type { EditorSession } from '../../store/editor/editorSession';
import { openEditor } from '../../store/editor/openEditor';
import { useLogbook } from '../../store/logbookStore';
import { EditorContext } from './editorContext';
import EntryForm from './EntryForm';

export default function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const request = route.params ?? {};
  const title = t(request.entryId ? 'editor.editTitle' : 'editor.newTitle');
  // Signing in from the paywall changes the logbook under the editor, which then opens afresh.
  const isReady = useLogbook(({ phase }) => phase === 'ready');
  const userId = useLogbook(({ open }) => open?.userId);
  if (isReady) return <Editor key={userId} title={title} request={request} />;
  return (
    <Screen title={title}>
      <LoadingState />
    </Screen>
  );
}

function Editor({ title, request }: { title: string; request: EditorRequest }) {
  const [asked, setAsked] = useState(request);
  const [opened, setOpened] = useState<EditorSession | 'missing' | 'failed'>();
  useEffect(() => {
    openEditor(asked).then(
      (session) => setOpened(session ?? 'missing'),
      () => setOpened('failed'),
    );
  }, [asked]);

  if (typeof opened === 'object') {
    return (
      <EditorContext value={opened}>
        <EntryForm title={title} />
      </EditorContext>
    );
  }
  return (
    <Screen title={title}>
      {opened === 'failed' && (
        <ErrorState message={t('editor.openFailed')} onRetry={() => setAsked({ ...asked })} />
      )}
      {opened === 'missing' && (
        <StateCard icon="book" title={t('editor.missingTitle')} message={t('editor.missing')} />
      )}
    </Screen>
  );
}
