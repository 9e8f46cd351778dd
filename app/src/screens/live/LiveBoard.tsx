import { useIsFocused } from '@react-navigation/native';
import { FLIGHT_DIRECTIONS, type FlightDirection } from '@spotting/core/wire/live';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import FilterChip from '../../components/controls/FilterChip';
import IconButton from '../../components/controls/IconButton';
import SegmentedControl from '../../components/controls/SegmentedControl';
import Screen, { SCROLL_CONTENT } from '../../components/layout/Screen';
import AirportSheet from '../../components/pickers/AirportSheet';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import AirportButton from './AirportButton';
import FlightList from './FlightList';
import { useLiveBoard } from './useLiveBoard';

const DIRECTIONS = FLIGHT_DIRECTIONS.map((value) => ({ value, label: t(`live.${value}`) }));

function NoFlights({ icao, problem, isStarting, refresh }: ReturnType<typeof useLiveBoard>) {
  // Nothing loads while the tab is out of sight, so its spinner would turn for ever.
  if (!useIsFocused()) return null;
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

export default function LiveBoard({ userId }: { userId: string }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const [direction, setDirection] = useState<FlightDirection>('departure');
  const [onlyNeeded, setOnlyNeeded] = useState(false);
  const live = useLiveBoard(userId);
  const { icao, board, problem, isFetching, refresh } = live;

  const actions = (
    <>
      <AirportButton icao={icao} onPress={() => setIsChoosing(true)} />
      {icao && (
        <IconButton
          icon="sync-alt"
          label={t('live.refresh')}
          disabled={isFetching}
          onPress={refresh}
        />
      )}
    </>
  );
  return (
    <Screen title={t('tabs.Live')} actions={actions} scroll={false}>
      <View style={styles.controls}>
        <View style={styles.filters}>
          <View style={styles.direction}>
            <SegmentedControl
              label={t('live.direction')}
              options={DIRECTIONS}
              value={direction}
              onChange={setDirection}
            />
          </View>
          <FilterChip
            label={t('live.needed')}
            selected={onlyNeeded}
            onPress={() => setOnlyNeeded(!onlyNeeded)}
          />
        </View>
        {board && problem && (
          <Notice
            tone={problem === 'offline' ? 'neutral' : 'error'}
            message={t(`live.${problem}`)}
          />
        )}
        {board?.flights[0]?.isSample && (
          <AppText variant="label" color="accent" center>
            {t('live.sample')}
          </AppText>
        )}
      </View>
      {board ? (
        <FlightList
          key={`${icao} ${direction} ${onlyNeeded}`}
          board={board}
          direction={direction}
          onlyNeeded={onlyNeeded}
        />
      ) : (
        <ScrollView contentContainerStyle={SCROLL_CONTENT}>
          <NoFlights {...live} />
        </ScrollView>
      )}
      {isChoosing && (
        <AirportSheet value={icao} onPick={live.choose} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  filters: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  direction: { flexGrow: 1, flexBasis: 190 },
});
