import Button from '../../components/controls/Button';
import { t } from '../../i18n/t';
import { undoLastBatch } from '../../store/batch/undoBatch';
import { confirm } from '../../store/dialogStore';
import { closePreview } from '../../store/import/importStore';
import { useUndoableImport } from '../../store/import/runImport';

async function undo(label: string): Promise<void> {
  const sure = await confirm({
    title: t('import.undo.title'),
    message: t('import.undo.message', { label }),
    confirmLabel: t('common.undo'),
    destructive: true,
  });
  if (sure && (await undoLastBatch())) closePreview();
}

/** Nothing, unless the last change to many entries was an import. */
export default function UndoImport() {
  const label = useUndoableImport();
  return label ? (
    <Button
      variant="secondary"
      icon="undo"
      label={t('import.undo')}
      onPress={() => void undo(label)}
    />
  ) : null;
}
