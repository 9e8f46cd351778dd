import { useEffect } from 'react';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { chooseFile, closePreview, useImport } from '../../store/importStore';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';
import TaskProgress from './TaskProgress';

const CHOOSE = { icon: 'folder-open', onPress: () => void chooseFile() } as const;

export default function ImportScreen() {
  const preview = useImport((state) => state.preview);
  const finished = useImport((state) => state.finished);
  const error = useImport((state) => state.error);
  const isBusy = useImport((state) => state.task !== undefined);
  useEffect(() => closePreview, []);

  return (
    <Screen title={t('import.title')}>
      {error && <Notice tone="error" message={error} />}
      {preview ? (
        <ImportPreview preview={preview} isBusy={isBusy} />
      ) : isBusy ? (
        <TaskProgress />
      ) : finished ? (
        <ImportResult finished={finished} />
      ) : (
        <StateCard
          icon="file-import"
          title={t('import.intro.title')}
          message={t('import.intro.message')}
          action={{ ...CHOOSE, label: t('import.choose') }}
        />
      )}
      {(preview ?? finished) && !isBusy && (
        <Button {...CHOOSE} variant="secondary" label={t('import.chooseAnother')} />
      )}
    </Screen>
  );
}
