import { measurer } from '@spotting/core/badges/metrics';
import { BADGE_CATEGORIES, type BadgeCategory } from '@spotting/core/wire/badges';
import { useCallback, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import HeroCard from '../../components/layout/HeroCard';
import IconDisc from '../../components/basics/IconDisc';
import ProgressBar from '../../components/status/ProgressBar';
import ProLocked from '../../components/status/ProLocked';
import Screen from '../../components/layout/Screen';
import { useTally } from '../../hooks/useTally';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n/t';
import { RunningTotals } from '../../services/badges/runningTotals';
import { useBadges } from '../../store/badges/badgeStore';
import { useFleetStore } from '../../store/fleets/fleetStore';
import { useIsPro } from '../../store/sessionStore';
import { runSyncTask } from '../../store/sync/syncTasks';
import { row, space } from '../../theme/tokens';
import BadgeSection from './BadgeSection';

function BadgeList({ earned, total }: { earned: number; total: number }) {
  const fleets = useFleetStore((state) => state.fleets);
  const today = useToday();
  const valueOf = useTally(
    useCallback(
      (tally) => measurer(new RunningTotals().read(tally, fleets, today)),
      [fleets, today],
    ),
  );
  // One section fills the screen, so the others are drawn after it has opened.
  const categories = useDeferredValue<readonly BadgeCategory[]>(
    BADGE_CATEGORIES,
    BADGE_CATEGORIES.slice(0, 1),
  );
  useEffect(() => void runSyncTask('badges'), []);

  return (
    <>
      {/* A keyboard can scroll only a page that has something to focus. */}
      <HeroCard tabIndex={0}>
        <View style={styles.heading}>
          <IconDisc icon="medal" size={56} />
          <View style={styles.words}>
            <AppText variant="hero">{t('badges.count', { earned, total })}</AppText>
            <AppText color="muted">{t('badges.countDetail')}</AppText>
          </View>
        </View>
        <ProgressBar label={t('badges.title')} value={earned} max={total} />
      </HeroCard>
      {categories.map((category) => (
        <BadgeSection key={category} category={category} valueOf={valueOf} />
      ))}
    </>
  );
}

export default function BadgesScreen() {
  const isPro = useIsPro();
  const { definitions, earned } = useBadges();
  const count = definitions.filter(({ id }) => earned[id]).length;
  return (
    <Screen title={t('badges.title')}>
      {isPro ? (
        <BadgeList earned={count} total={definitions.length} />
      ) : (
        <ProLocked
          title={t('badges.locked')}
          message={count > 0 ? t('badges.kept', { count }) : t('badges.lockedDetail')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { ...row, gap: space.md },
  words: { flex: 1 },
});
