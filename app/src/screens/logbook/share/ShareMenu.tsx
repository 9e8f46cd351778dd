import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../../../components/overlays/MenuSheet';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { closeSheet } from '../OpenSheet';
import { shareItems } from './shareItems';

export default function ShareMenu({ entries }: { entries: readonly LocalEntry[] }) {
  const navigation = useNavigation();
  const exportWithPhotos = () =>
    navigation.navigate('Export', { entryIds: entries.map(({ id }) => id) });
  return (
    <MenuSheet
      visible
      title={t('share.title', { count: entries.length })}
      onClose={closeSheet}
      items={[
        ...shareItems(entries),
        { icon: 'file-archive', label: t('photos.export'), onPress: exportWithPhotos },
      ]}
    />
  );
}
