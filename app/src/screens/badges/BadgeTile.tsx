import { isMetric, type Metric } from '@spotting/core/badges/metrics';
import type { BadgeDef } from '@spotting/core/wire/badges';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import type { IconName } from '../../components/basics/Icon';
import IconDisc from '../../components/basics/IconDisc';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/status/ProgressBar';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { formatLocalDate } from '../../utils/formatDate';

const ICONS: Record<Metric, IconName> = {
  entries: 'book',
  busiestDay: 'bolt',
  fleetAircraft: 'th',
  fleetPercent: 'chart-pie',
  completeTypes: 'check-double',
  airlines: 'tags',
  oneAirline: 'heart',
  airlineCountries: 'flag',
  types: 'shapes',
  manufacturers: 'industry',
  oneType: 'clone',
  giants: 'weight-hanging',
  bestStreak: 'fire',
  days: 'calendar-check',
  airports: 'map-marked-alt',
  countries: 'globe-europe',
  flights: 'plane-departure',
};

interface Props {
  badge: BadgeDef;
  /** The metric as it stands now. */
  value: number;
  earnedAt?: string;
}

export default function BadgeTile({ badge, value, earnedAt }: Props) {
  const { title, metric, threshold } = badge;
  const goal = isMetric(metric) ? t(`badges.goal.${metric}`, { count: threshold }) : undefined;
  const status = earnedAt
    ? t('badges.earnedOn', { date: formatLocalDate(earnedAt) })
    : t(metric === 'fleetPercent' ? 'badges.progressPercent' : 'badges.progress', {
        value,
        threshold,
      });
  const label = [title, goal, status].filter(Boolean).join(', ');
  return (
    <Card accessible role="group" aria-label={label} style={styles.tile}>
      <IconDisc
        icon={isMetric(metric) ? ICONS[metric] : 'medal'}
        tone={earnedAt ? 'accent' : 'neutral'}
      />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="meta" color="muted">
          {goal}
        </AppText>
      </View>
      <ProgressBar
        label={title}
        value={earnedAt ? threshold : value}
        max={threshold}
        color={earnedAt ? 'success' : 'accent'}
      />
      <AppText variant="meta" color={earnedAt ? 'success' : 'muted'}>
        {status}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.sm },
  words: { flexGrow: 1, gap: 2 },
});
