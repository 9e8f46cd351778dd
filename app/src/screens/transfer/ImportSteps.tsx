import { useEffect, type ReactNode } from 'react';
import Notice from '../../components/status/Notice';
import TaskProgress from '../../components/status/TaskProgress';
import { closePreview, useImport } from '../../store/import/importStore';
import { useIsTaskRunning } from '../../store/taskStore';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';

interface Props {
  /** What shows before there is anything to preview. */
  children: ReactNode;
  /** A way back to that, from the preview or the result. */
  again: ReactNode;
}

/** The steps that a picked file and a pasted list share: reading, the preview and the result. */
export default function ImportSteps({ children, again }: Props) {
  const { preview, finished, error } = useImport();
  const isBusy = useIsTaskRunning();
  useEffect(() => closePreview, []);

  return (
    <>
      {error && <Notice tone="error" message={error} />}
      {preview ? (
        <ImportPreview preview={preview} isBusy={isBusy} />
      ) : isBusy ? (
        <TaskProgress />
      ) : finished ? (
        <ImportResult finished={finished} />
      ) : (
        children
      )}
      {(preview ?? finished) && !isBusy && again}
    </>
  );
}
