import Screen from '../../components/layout/Screen';
import ProLocked from '../../components/status/ProLocked';
import SignInNeeded from '../../components/status/SignInNeeded';
import { t } from '../../i18n/t';
import { useIsPro, useSession } from '../../store/sessionStore';
import LiveBoard from './LiveBoard';

export default function LiveScreen() {
  const isPro = useIsPro();
  const userId = useSession(({ status, user }) => (status === 'signedIn' ? user?.id : undefined));
  if (isPro && userId) return <LiveBoard key={userId} userId={userId} />;
  return (
    <Screen title={t('tabs.Live')}>
      {isPro ? (
        <SignInNeeded title={t('live.signIn')} />
      ) : (
        <ProLocked title={t('live.locked')} message={t('live.lockedDetail')} />
      )}
    </Screen>
  );
}
