import { StackActions, useNavigation } from '@react-navigation/native';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import type { FinishedImport } from '../../store/import/importStore';
import { useIsPro } from '../../store/sessionStore';
import { joinSentences } from '../../utils/joinText';
import ProblemRows from './ProblemRows';
import UndoImport from './UndoImport';

export default function ImportResult({ finished }: { finished: FinishedImport }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { fileName: file, added, updated, leftOut, photoCount = 0 } = finished;
  const updates = updated > 0 && t('import.done.updated', { count: updated });
  const title = added === 0 && updates ? updates : t('import.done', { count: added });
  const sentences = [
    t('import.done.from', { file }),
    added > 0 && updates && `${updates}.`,
    photoCount > 0 && t('photos.restored', { count: photoCount }),
    photoCount > 0 && !isPro && t('photos.restoredHidden'),
    leftOut > 0 && t('import.done.leftOut', { count: leftOut }),
  ];
  return (
    <>
      <StateCard
        icon="check"
        tone="success"
        title={title}
        message={joinSentences(...sentences)}
        action={{
          label: t('import.done.open'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Logbook' })),
        }}
      />
      {added + updated + photoCount > 0 && <UndoImport />}
      <ProblemRows file={finished} />
    </>
  );
}
