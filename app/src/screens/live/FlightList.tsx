import { FlashList } from '@shopify/flash-list';
import { registrationKey } from '@spotting/core/entry/registration';
import { fieldsOfFlight } from '@spotting/core/live/flightFields';
import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import type { FlightDirection, LiveFlight } from '@spotting/core/wire/live';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import { SCROLL_CONTENT } from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { useLogAircraft } from '../../hooks/useLogAircraft';
import { useTally } from '../../hooks/useTally';
import { t } from '../../i18n/t';
import type { Board } from '../../services/live/keptBoard';
import { space } from '../../theme/tokens';
import { joinSentences } from '../../utils/joinText';
import FlightRow from './FlightRow';

/** The list opens at the present, under the flights that have just gone by. */
const PAST_ROWS_IN_VIEW = 2;

interface Props {
  board: Board;
  direction: FlightDirection;
  onlyNeeded: boolean;
}

/** The flights whose aircraft is known, and is not in the logbook. */
function neededOf(flights: LiveFlight[], { registrations }: LogbookTally) {
  const isNeeded = ({ registration }: LiveFlight) =>
    registration && !registrations.has(registrationKey(registration));
  return new Set(flights.filter(isNeeded));
}

export default function FlightList({ board, direction, onlyNeeded }: Props) {
  const logAircraft = useLogAircraft();
  const needed = useTally(useCallback((tally) => neededOf(board.flights, tally), [board]));
  const flights = useMemo(
    () => (onlyNeeded ? [...needed] : board.flights).filter((it) => it.direction === direction),
    [board, direction, needed, onlyNeeded],
  );
  const isPast = ({ time }: LiveFlight) => Date.parse(time) < board.receivedAt;
  const [firstRow] = useState(() => flights.filter(isPast).length - PAST_ROWS_IN_VIEW);

  if (flights.length === 0) {
    return (
      <ScrollView contentContainerStyle={SCROLL_CONTENT}>
        <StateCard
          icon={`plane-${direction}`}
          title={t(onlyNeeded ? 'live.noneNeeded' : `live.none.${direction}`)}
          message={t(onlyNeeded ? 'live.noneNeededDetail' : 'live.noneDetail')}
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
            isNeeded={needed.has(item)}
            onPress={() => logAircraft(fieldsOfFlight(item, board.icao))}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <AppText variant="meta" color="muted" center style={styles.credit}>
        {joinSentences(t('live.localTimes'), flights[0]?.attribution)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter },
  credit: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
