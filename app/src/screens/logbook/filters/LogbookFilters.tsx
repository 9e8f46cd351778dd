import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import SearchField from '../../../components/fields/SearchField';
import { t } from '../../../i18n/t';
import { changeFilter, useLogbookView } from '../../../store/logbookViewStore';
import { row, space } from '../../../theme/tokens';
import { openSheet } from '../OpenSheet';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';

const type = (query: string) => changeFilter({ query });

/** By itself, so that a keystroke redraws nothing around it. */
function QueryField() {
  const query = useLogbookView(({ filter }) => filter.query);
  return <SearchField label={t('logbook.search')} value={query} onChangeText={type} />;
}

export default function LogbookFilters() {
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <View style={styles.field}>
          <QueryField />
        </View>
        <IconButton
          icon="sliders-h"
          label={t('logbook.filters')}
          onPress={() => openSheet(<FilterSheet />)}
        />
      </View>
      <FilterChips />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: space.xs },
  search: { ...row, gap: space.xs, paddingLeft: space.gutter, paddingRight: space.sm },
  field: { flex: 1 },
});
