import type { CatchState } from '@spotting/core/fleets/progress';
import { StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { usePalette } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import { CATCH_LOOKS } from './catchLooks';

interface Props {
  state: CatchState;
  count: number;
  isChosen: boolean;
  onPress: () => void;
}

/** One colour of the grid. Choosing it shows only the aircraft of that colour. */
export default function LegendKey({ state, count, isChosen, onPress }: Props) {
  const { icon, tone } = CATCH_LOOKS[state];
  const { ink, tint } = usePalette().fleet[state];
  const isTextLarge = useIsTextLarge();
  const name = t(`fleets.state.${state}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t('fleets.legend', { state: name, count })}
      onPress={onPress}
      style={[
        styles.key,
        { backgroundColor: tint, borderColor: isChosen ? ink : tint },
        isTextLarge && styles.wide,
      ]}
    >
      <Icon name={icon} size={11} color={`on:${tone}`} />
      <AppText variant="label" color={`on:${tone}`} style={styles.label}>
        {name}
      </AppText>
      <AppText variant="label" color={`on:${tone}`}>
        {formatCount(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    ...row,
    flexGrow: 1,
    flexBasis: '45%',
    gap: 6,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  wide: { flexBasis: '100%' },
  label: { flex: 1 },
});
