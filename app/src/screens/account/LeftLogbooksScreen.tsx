import { explainError } from '../../api/explainError';
import AppText from '../../components/basics/AppText';
import Screen from '../../components/layout/Screen';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import StateCard from '../../components/status/StateCard';
import { useLeftOwnerIds } from '../../hooks/useLeftOwnerIds';
import { t } from '../../i18n/t';
import LeftLogbookCard from './LeftLogbookCard';

export default function LeftLogbooksScreen() {
  const { data: owners, error, refetch } = useLeftOwnerIds();
  return (
    <Screen title={t('left.title')}>
      {error ? (
        <ErrorState message={explainError(error)} onRetry={() => void refetch()} />
      ) : !owners ? (
        <LoadingState />
      ) : owners.length === 0 ? (
        <StateCard icon="book" tone="neutral" title={t('left.none')} />
      ) : (
        <>
          <AppText color="muted">{t('left.intro')}</AppText>
          {owners.map((userId) => (
            <LeftLogbookCard key={userId} userId={userId} onReleased={refetch} />
          ))}
        </>
      )}
    </Screen>
  );
}
