import { progressTotals, type Progress } from '@spotting/core/fleets/progress';
import { ScrollView, StyleSheet } from 'react-native';
import FilterChip from '../../components/controls/FilterChip';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';

interface Props {
  byType: ReadonlyMap<string, Progress>;
  chosen?: string;
  onChoose: (typeCode: string | undefined) => void;
}

export default function TypeChips({ byType, chosen, onChoose }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label={t('fleets.allTypes')}
        selected={!chosen}
        onPress={() => onChoose(undefined)}
      />
      {[...byType].map(([code, progress]) => (
        <FilterChip
          key={code}
          label={t('fleets.typeChip', { code, ...progressTotals(progress) })}
          selected={code === chosen}
          onPress={() => onChoose(code === chosen ? undefined : code)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, marginTop: space.sm },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
