import MenuSheet from '../../../components/overlays/MenuSheet';
import { useAddPhotos } from '../../../hooks/useAddPhotos';
import { t } from '../../../i18n/t';
import { toggleSelected } from '../../../store/selectionStore';
import { closeSheet } from '../OpenSheet';
import { shareItems } from '../share/shareItems';
import type { Day } from './dayRows';

export default function DayMenu({ title, day, entries }: Day & { title: string }) {
  const addPhotos = useAddPhotos();
  return (
    <MenuSheet
      visible
      title={title}
      onClose={closeSheet}
      items={[
        {
          icon: 'check-circle',
          label: t('select.these', { count: entries.length }),
          onPress: () => toggleSelected(entries),
        },
        { icon: 'images', label: t('photos.add'), onPress: () => addPhotos(day) },
        ...shareItems(entries),
      ]}
    />
  );
}
