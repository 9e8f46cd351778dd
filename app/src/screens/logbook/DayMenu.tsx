import MenuSheet from '../../components/overlays/MenuSheet';
import { t } from '../../i18n/t';
import { toggleSelected } from '../../store/selectionStore';
import type { Day } from './dayRows';
import { closeSheet } from './OpenSheet';
import { shareItems } from './share/shareItems';

export default function DayMenu({ title, day, entries }: Day & { title: string }) {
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
        ...shareItems(entries),
      ]}
    />
  );
}
