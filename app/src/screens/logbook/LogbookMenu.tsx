import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../../components/overlays/MenuSheet';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { t } from '../../i18n/t';
import type { BatchRecord } from '../../services/batch/storedBatch';
import { useLastBatch } from '../../store/batch/batchStore';
import { undoLastBatch } from '../../store/batch/undoBatch';
import { confirm } from '../../store/dialogStore';
import { useLogbook } from '../../store/logbookStore';
import { useLogbookView } from '../../store/logbookViewStore';
import { toggleSelected } from '../../store/selectionStore';
import { formatAgo } from '../../utils/formatDate';
import { closeSheet } from './OpenSheet';

/** Asks first, since the batch may be weeks old. */
async function undo({ label, startedAt }: BatchRecord): Promise<void> {
  const isConfirmed = await confirm({
    title: t('batch.undoTitle'),
    message: t('batch.described', { label, when: formatAgo(startedAt) }),
    confirmLabel: t('common.undo'),
    destructive: true,
  });
  if (isConfirmed) await undoLastBatch();
}

export default function LogbookMenu() {
  const navigation = useNavigation();
  const hasEntries = useLogbook(({ entries }) => entries.length > 0);
  const hasPhotos = useLogbook(({ entries }) => entries.some(({ photoIds }) => photoIds[0]));
  const asPhotos = useLogbookView((view) => view.asPhotos);
  const addPhotos = useAddPhotos();
  const batch = useLastBatch((last) => last.batch);
  return (
    <MenuSheet
      visible
      title={t('tabs.Logbook')}
      onClose={closeSheet}
      items={[
        { icon: 'paste', label: t('paste.title'), onPress: () => navigation.navigate('PasteList') },
        { icon: 'camera', label: t('photos.logFrom'), onPress: () => addPhotos() },
        hasEntries && {
          icon: 'check-circle',
          label: t('select.start'),
          onPress: () => toggleSelected([]),
        },
        (hasPhotos || asPhotos) && {
          icon: asPhotos ? 'list' : 'th',
          label: t(asPhotos ? 'logbook.asList' : 'logbook.asPhotos'),
          onPress: () => useLogbookView.setState({ asPhotos: !asPhotos }),
        },
        hasEntries && {
          icon: 'chart-bar',
          label: t('totals.title'),
          onPress: () => navigation.navigate('Totals'),
        },
        batch && {
          icon: 'undo',
          label: t('common.undo'),
          detail: batch.label,
          onPress: () => void undo(batch),
        },
        {
          icon: 'trash-restore',
          label: t('deleted.title'),
          onPress: () => navigation.navigate('RecentlyDeleted'),
        },
      ]}
    />
  );
}
