import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import FilterChip from '../../../components/controls/FilterChip';
import { codeLabel } from '../../../components/entries/entryLines';
import ClockField from '../../../components/fields/ClockField';
import PickerField from '../../../components/fields/PickerField';
import Sheet from '../../../components/overlays/Sheet';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n/t';
import { changeFilter, useLogbookView } from '../../../store/logbookViewStore';
import { row, space } from '../../../theme/tokens';
import { closeSheet } from '../OpenSheet';
import LoggedSheet from './LoggedSheet';

const SWITCHES = ['newOnly', 'withPhotos', 'toFinish'] as const;
const PICKED = ['aircraftTypeCode', 'airportIcao'] as const;

/** The filters that the Logbook does not show until they are used. Each applies at once. */
export default function FilterSheet() {
  const filter = useLogbookView((view) => view.filter);
  const today = useToday();
  const [picking, setPicking] = useState<(typeof PICKED)[number]>();
  const isBackwards = filter.from && filter.to && filter.from > filter.to;
  return (
    <Sheet visible title={t('logbook.filters')} onClose={closeSheet}>
      <View style={styles.wrapping}>
        {SWITCHES.map((name) => (
          <FilterChip
            key={name}
            label={t(`logbook.filter.${name}`)}
            selected={filter[name] ?? false}
            onPress={() => changeFilter({ [name]: !filter[name] })}
          />
        ))}
      </View>
      {PICKED.map((field) => (
        <PickerField
          key={field}
          label={t(`logbook.filter.${field}`)}
          value={filter[field] && codeLabel(field, filter[field])}
          placeholder={t(`logbook.filter.${field}.all`)}
          onPress={() => setPicking(field)}
          onClear={() => changeFilter({ [field]: undefined })}
        />
      ))}
      <View style={[styles.wrapping, styles.dates]}>
        {(['from', 'to'] as const).map((end) => (
          <ClockField
            key={end}
            containerStyle={styles.date}
            mode="date"
            label={t(`logbook.filter.${end}`)}
            emptyLabel={t('logbook.filter.anyDate')}
            error={end === 'to' && isBackwards ? t('logbook.filter.backwards') : undefined}
            value={filter[end]}
            fallback={today}
            onChange={(day) => changeFilter({ [end]: day })}
          />
        ))}
      </View>
      <Button label={t('logbook.filter.show')} onPress={closeSheet} />
      {picking && <LoggedSheet field={picking} onClose={() => setPicking(undefined)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  dates: { alignItems: 'flex-start', rowGap: space.md },
  date: { flexGrow: 1, flexBasis: 160 },
});
