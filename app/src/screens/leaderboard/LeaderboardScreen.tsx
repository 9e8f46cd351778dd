import { LEADERBOARD_TABS, type LeaderboardTab } from '@spotting/core/wire/leaderboard';
import { useState } from 'react';
import AppText from '../../components/basics/AppText';
import SegmentedControl from '../../components/controls/SegmentedControl';
import Screen from '../../components/layout/Screen';
import ProLocked from '../../components/status/ProLocked';
import SignInNeeded from '../../components/status/SignInNeeded';
import { t } from '../../i18n/t';
import { useIsPro, useSession } from '../../store/sessionStore';
import Ranking from './Ranking';

export default function LeaderboardScreen() {
  const isPro = useIsPro();
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const [tab, setTab] = useState<LeaderboardTab>('aircraft');
  return (
    <Screen title={t('leaderboard.title')}>
      {isPro ? (
        <>
          <SegmentedControl
            label={t('leaderboard.rankBy')}
            options={LEADERBOARD_TABS.map((value) => ({
              value,
              label: t(`leaderboard.tab.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'streak' && (
            <AppText variant="small" color="muted">
              {t('leaderboard.bestStreak')}
            </AppText>
          )}
          {isSignedIn ? <Ranking tab={tab} /> : <SignInNeeded title={t('leaderboard.signIn')} />}
        </>
      ) : (
        <ProLocked title={t('leaderboard.locked')} message={t('leaderboard.lockedDetail')} />
      )}
    </Screen>
  );
}
