import type { Counts } from '@spotting/core/tally/totals';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import HeroCard from '../../components/layout/HeroCard';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import { compareYears } from './totalsCharts';

interface Props {
  days: ReadonlyMap<string, Counts>;
  year: string;
  today: string;
}

export default function YearAgainstLast({ days, year, today }: Props) {
  const { lastYear, isUnderWay, now, before } = compareYears(days, year, today);
  return (
    <HeroCard>
      <AppText role="heading" aria-level={2} variant="title">
        {isUnderWay ? t('totals.soFar', { year }) : year}
      </AppText>
      <View style={styles.figures}>
        {(['entries', 'newAircraft'] as const).map((name) => {
          const lead = now[name] - before[name];
          return (
            <View key={name} accessible style={styles.figure}>
              <AppText variant="label" color="muted">
                {t(`totals.${name}`)}
              </AppText>
              <View style={styles.value}>
                <AppText variant="hero" color={name === 'newAircraft' ? 'on:accent' : 'text'}>
                  {formatCount(now[name])}
                </AppText>
                {lead !== 0 && (
                  <StatusTag
                    small
                    tone={lead > 0 ? 'success' : 'neutral'}
                    label={`${lead > 0 ? '+' : '−'}${formatCount(Math.abs(lead))}`}
                  />
                )}
              </View>
              <AppText variant="meta" color="muted">
                {t(isUnderWay ? 'totals.byNowIn' : 'totals.in', {
                  count: before[name],
                  year: lastYear,
                })}
              </AppText>
            </View>
          );
        })}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, flexBasis: 110 },
  value: { ...row, flexWrap: 'wrap', columnGap: space.sm },
});
