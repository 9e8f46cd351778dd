import { FLIGHT_DIRECTIONS, type FlightDirection } from '@spotting/core/wire/live';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AirportPicker from '../../components/pickers/AirportPicker';
import ErrorState from '../../components/status/ErrorState';
import IconButton from '../../components/controls/IconButton';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import Screen, { SCROLL_CONTENT } from '../../components/layout/Screen';
import SegmentedControl from '../../components/controls/SegmentedControl';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import FlightList from './FlightList';
import { useLiveBoard } from './useLiveBoard';

const DIRECTIONS = FLIGHT_DIRECTIONS.map((value) => ({
  value,
  label: t(`live.${value}`),
  icon: `plane-${value}` as const,
}));

function NoFlights({ icao, problem, isStarting, refresh }: ReturnType<typeof useLiveBoard>) {
  if (!icao && !isStarting) {
    const title = t(problem === 'offline' ? 'live.offline' : 'live.noAirport');
    return <StateCard icon="broadcast-tower" title={title} message={t('live.noAirportDetail')} />;
  }
  if (!icao || !problem) return <LoadingState label={t('live.loading')} />;
  return (
    <ErrorState
      offline={problem === 'offline'}
      title={t(`live.${problem}`)}
      message={t('live.logByHand')}
      onRetry={refresh}
    />
  );
}

export default function LiveBoard() {
  const [chosenIcao, setChosenIcao] = useState<string>();
  const [direction, setDirection] = useState<FlightDirection>('departure');
  const live = useLiveBoard(chosenIcao);
  const { icao, board, problem, isFetching, refresh } = live;

  const refreshButton = icao && (
    <IconButton icon="sync-alt" label={t('live.refresh')} disabled={isFetching} onPress={refresh} />
  );
  return (
    <Screen title={t('tabs.Live')} actions={refreshButton} scroll={false}>
      <View style={styles.controls}>
        <AirportPicker label={t('pickers.airport')} value={icao} onChange={setChosenIcao} />
        <SegmentedControl
          label={t('live.direction')}
          options={DIRECTIONS}
          value={direction}
          onChange={setDirection}
        />
        {board && problem && (
          <Notice
            tone={problem === 'offline' ? 'neutral' : 'error'}
            message={t(`live.${problem}`)}
          />
        )}
        {board?.flights[0]?.isSample && <Notice tone="accent" message={t('live.sample')} />}
      </View>
      {board ? (
        <FlightList key={`${icao} ${direction}`} board={board} direction={direction} />
      ) : (
        <ScrollView contentContainerStyle={SCROLL_CONTENT}>
          <NoFlights {...live} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
