import { FlashList } from '@shopify/flash-list';
import { fieldsOfFlight } from '@spotting/core/live/flightFields';
import type { FlightDirection, LiveFlight } from '@spotting/core/wire/live';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import { SCROLL_CONTENT } from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { useLogAircraft } from '../../hooks/useLogAircraft';
import { t } from '../../i18n/t';
import type { Board } from '../../services/live/keptBoard';
import { space } from '../../theme/tokens';
import FlightRow from './FlightRow';

/** The list opens at the present, under the flights that have just gone by. */
const PAST_ROWS_IN_VIEW = 2;

interface Props {
  board: Board;
  direction: FlightDirection;
}

export default function FlightList({ board, direction }: Props) {
  const logAircraft = useLogAircraft();
  const flights = useMemo(
    () => board.flights.filter((flight) => flight.direction === direction),
    [board, direction],
  );
  const isPast = ({ time }: LiveFlight) => Date.parse(time) < board.receivedAt;
  const [firstRow] = useState(() => flights.filter(isPast).length - PAST_ROWS_IN_VIEW);

  if (flights.length === 0) {
    return (
      <ScrollView contentContainerStyle={SCROLL_CONTENT}>
        <StateCard
          icon={`plane-${direction}`}
          title={t(`live.none.${direction}`)}
          message={t('live.noneDetail')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        data={flights}
        initialScrollIndex={firstRow > 0 ? firstRow : undefined}
        keyExtractor={({ flightNumber, time }) => `${flightNumber} ${time}`}
        renderItem={({ item }) => (
          <FlightRow
            flight={item}
            isPast={isPast(item)}
            onPress={() => logAircraft(fieldsOfFlight(item, board.icao))}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <AppText variant="meta" color="muted" center style={styles.credit}>
        {[t('live.localTimes'), flights[0]?.attribution].filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  credit: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
