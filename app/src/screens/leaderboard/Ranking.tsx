import type { LeaderboardTab } from '@spotting/core/wire/leaderboard';
import { ApiError } from '../../api/apiError';
import { explainError } from '../../api/explainError';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import SectionLabel from '../../components/basics/SectionLabel';
import StateCard from '../../components/status/StateCard';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { t } from '../../i18n/t';
import RankRow from './RankRow';

export default function Ranking({ tab }: { tab: LeaderboardTab }) {
  const { data, error, refetch } = useLeaderboard(tab);
  const retry = () => void refetch();
  const offline = error instanceof ApiError && error.isOffline;

  if (!data) {
    if (!error) return <LoadingState />;
    const title = offline ? t('leaderboard.offline') : undefined;
    return (
      <ErrorState offline={offline} title={title} message={explainError(error)} onRetry={retry} />
    );
  }

  const { rows, me } = data;
  return (
    <>
      {error && (
        <Notice
          tone="accent"
          message={t('leaderboard.outOfDate', { reason: explainError(error) })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {rows.length === 0 ? (
        <StateCard
          icon="trophy"
          title={t('leaderboard.empty')}
          message={t('leaderboard.emptyDetail')}
        />
      ) : (
        <>
          <SectionLabel>{t('leaderboard.yourRank')}</SectionLabel>
          <RankRow standing={me} tab={tab} isMine />
          <SectionLabel>{t('leaderboard.top')}</SectionLabel>
          {rows.map((row) => (
            <RankRow key={row.userId} standing={row} tab={tab} isMine={row.userId === me.userId} />
          ))}
        </>
      )}
    </>
  );
}
