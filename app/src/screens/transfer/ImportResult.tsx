import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { confirm } from '../../store/dialogStore';
import { undoImport, type FinishedImport } from '../../store/importStore';
import ProblemRows from './ProblemRows';

export default function ImportResult({ finished }: { finished: FinishedImport }) {
  const navigation = useNavigation();
  const { fileName: file, ids, leftOut, headings, problems } = finished;

  async function undo() {
    const sure = await confirm({
      title: t('import.undo.title'),
      message: t('import.undo.message', { count: ids.length }),
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (sure) await undoImport(finished);
  }

  return (
    <>
      <StateCard
        icon="check"
        tone="success"
        title={t('import.done', { count: ids.length })}
        message={
          leftOut > 0
            ? t('import.done.leftOut', { file, count: leftOut })
            : t('import.done.from', { file })
        }
        action={{
          label: t('import.done.open'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Logbook' })),
        }}
      />
      <Button
        variant="secondary"
        icon="undo"
        label={t('import.undo')}
        onPress={() => void undo()}
      />
      <ProblemRows headings={headings} problems={problems} />
    </>
  );
}
