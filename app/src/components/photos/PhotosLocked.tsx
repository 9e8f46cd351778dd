import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import Notice from '../status/Notice';

/** Stands where an entry's photos would be, without Pro. */
export default function PhotosLocked({ count }: { count: number }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="neutral"
      icon="lock"
      message={count > 0 ? t('detail.photosHidden', { count }) : t('editor.photosArePro')}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
