import type { BadgeCategory } from '@spotting/core/wire/badges';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import SectionLabel from '../../components/basics/SectionLabel';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { useBadges } from '../../store/badges/badgeStore';
import { space } from '../../theme/tokens';
import BadgeTile from './BadgeTile';

interface Props {
  category: BadgeCategory;
  valueOf: (metric: string) => number;
}

function BadgeSection({ category, valueOf }: Props) {
  const { definitions, earned } = useBadges();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <SectionLabel>{t(`badges.category.${category}`)}</SectionLabel>
      <View style={styles.grid}>
        {definitions
          .filter((badge) => badge.category === category)
          .map((badge) => (
            <View key={badge.id} style={[styles.cell, isTextLarge && styles.wide]}>
              <BadgeTile badge={badge} value={valueOf(badge.metric)} earnedAt={earned[badge.id]} />
            </View>
          ))}
      </View>
    </>
  );
}

export default memo(BadgeSection);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexDirection: 'row', width: '50%', padding: space.xs },
  wide: { width: '100%' },
});
