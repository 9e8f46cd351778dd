import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '../i18n/t';
import type { Connectivity } from '../services/sync/syncTriggers';
import { askAboutGoneAccount } from '../store/account/goneAccount';
import { inform } from '../store/dialogStore';
import { useLogbook } from '../store/logbookStore';
import { useSession } from '../store/sessionStore';
import { useNetwork } from '../store/sync/networkStore';
import { showToastIfFree } from '../store/toastStore';

function announceConnectivity({ online }: Connectivity, before: Connectivity): void {
  if (online === before.online) return;
  showToastIfFree(
    online ? { message: t('shell.online') } : { tone: 'accent', message: t('shell.offline') },
  );
}

/** What the user must hear about, whichever screen they are on. */
export function useAppNotices(): void {
  const navigation = useNavigation();
  const status = useSession((session) => session.status);
  const damagedLogbook = useLogbook(({ open }) => (open?.logbook.damagedBuckets ? open : null));

  useEffect(() => useNetwork.subscribe(announceConnectivity), []);

  useEffect(() => {
    if (status === 'expired') navigation.navigate('SignIn');
    if (status === 'accountGone') void askAboutGoneAccount();
  }, [status, navigation]);

  useEffect(() => {
    if (!damagedLogbook) return;
    void inform({
      title: t('shell.damaged'),
      message: t('shell.damagedDetail'),
      cancelLabel: t('shell.damagedClose'),
    });
  }, [damagedLogbook]);
}
