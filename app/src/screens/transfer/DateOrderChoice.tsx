import { isAmbiguous } from '@spotting/core/transfer/dateOrder';
import { DATE_ORDERS } from '@spotting/core/transfer/dateText';
import type { LogbookReading } from '@spotting/core/transfer/readLogbook';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import FilterChip from '../../components/controls/FilterChip';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import { correctReading } from '../../store/import/importStore';
import { space } from '../../theme/tokens';
import { formatDate } from '../../utils/formatDate';

/** Asks, or shows, whether a date such as 01/02/2024 has its day or its month first. */
export default function DateOrderChoice({ order, example }: NonNullable<LogbookReading['dates']>) {
  const { text, readings } = example;
  if (order && !isAmbiguous(readings)) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="strong">
        {order ? t('import.dates.read', { text }) : t('import.dates.ask', { text })}
      </AppText>
      {!order && <AppText color="muted">{t('import.dates.askHint')}</AppText>}
      <View style={styles.choices}>
        {DATE_ORDERS.map((dateOrder) => {
          const date = readings[dateOrder];
          return date ? (
            <FilterChip
              key={dateOrder}
              label={formatDate(date)}
              selected={dateOrder === order}
              onPress={() => void correctReading({ dateOrder })}
            />
          ) : null;
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
