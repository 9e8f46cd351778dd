import type { RatingSummary } from '@spotting/core/wire/locations';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';

export default function CommunityRating({ avgRating, ratingCount: count }: RatingSummary) {
  return (
    <View style={styles.line}>
      <Icon name="star" size={14} color={count > 0 ? 'accent' : 'muted'} outline={count === 0} />
      <AppText aria-live="polite" color={count > 0 ? 'text' : 'muted'} style={styles.words}>
        {count > 0
          ? t('locations.rated', { average: avgRating.toFixed(1), count })
          : t('locations.unrated')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { ...row, gap: space.sm }, words: { flexShrink: 1 } });
