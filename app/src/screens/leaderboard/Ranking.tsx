import type { LeaderboardTab } from '@spotting/core/wire/leaderboard';
import { explainError } from '../../api/explainError';
import SectionLabel from '../../components/basics/SectionLabel';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import StateCard from '../../components/status/StateCard';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { t } from '../../i18n/t';
import RankRow from './RankRow';

export default function Ranking({ tab }: { tab: LeaderboardTab }) {
  const { data, error, isOffline, retry } = useLeaderboard(tab);
  const failure = error ? explainError(error) : undefined;
  const offline = isOffline ? t('leaderboard.offline') : undefined;
  const reason = offline ? `${offline}.` : failure;

  if (!data) {
    if (!reason) return <LoadingState />;
    return <ErrorState offline={isOffline} title={offline} message={failure} onRetry={retry} />;
  }

  const { rows, me } = data;
  return (
    <>
      {reason && (
        <Notice
          tone="accent"
          message={t('leaderboard.outOfDate', { reason })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <SectionLabel>{t('leaderboard.yourRank')}</SectionLabel>
      <RankRow standing={me} tab={tab} isMine />
      <SectionLabel>{t('leaderboard.top')}</SectionLabel>
      {rows.length === 0 && (
        <StateCard
          icon="trophy"
          title={t('leaderboard.empty')}
          message={t('leaderboard.emptyDetail')}
        />
      )}
      {rows.map((row) => (
        <RankRow key={row.userId} standing={row} tab={tab} isMine={row.userId === me.userId} />
      ))}
    </>
  );
}
