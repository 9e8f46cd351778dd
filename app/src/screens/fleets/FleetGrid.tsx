import { FlashList } from '@shopify/flash-list';
import { unpackAircraft, type PackedFleet } from '@spotting/core/fleets/packedFleet';
import { catchState, fleetProgress, type CatchState } from '@spotting/core/fleets/progress';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SectionLabel from '../../components/basics/SectionLabel';
import Button from '../../components/controls/Button';
import StateCard from '../../components/status/StateCard';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { shareText } from '../../store/shareText';
import { space } from '../../theme/tokens';
import { aircraftTypeLabel } from '../../utils/referenceNames';
import AircraftSheet from './AircraftSheet';
import FleetSummary from './FleetSummary';
import { gridRows, type GridRow } from './gridRows';
import { needsText } from './needsText';
import NoAircraft from './NoAircraft';
import TileRow, { useTileColumns } from './TileRow';
import TypeChips from './TypeChips';
import TypeHeading from './TypeHeading';
import { useSightings } from './useSightings';

/** Two rows. Each is a dozen views, so the list's own margin would double the cost of opening. */
const DRAWN_AHEAD = 120;

const byName = (a: string, b: string) => (aircraftTypeLabel(a) < aircraftTypeLabel(b) ? -1 : 1);

export default function FleetGrid({ fleet }: { fleet: PackedFleet }) {
  const seen = useSightings();
  const [chosenType, setChosenType] = useState<string>();
  const [chosenState, setChosenState] = useState<CatchState>();
  const [opened, setOpened] = useState<FleetAircraft>();

  const aircraft = useMemo(() => unpackAircraft(fleet), [fleet]);
  const { overall, byType } = useMemo(() => {
    const progress = fleetProgress(fleet.packed, seen.sightings);
    return { ...progress, byType: new Map([...progress.byType].sort(([a], [b]) => byName(a, b))) };
  }, [fleet, seen]);
  // A newer list may no longer have the chosen type.
  const shownType = chosenType && byType.has(chosenType) ? chosenType : undefined;
  const columns = useTileColumns(aircraft);
  const shown = useMemo(() => {
    const ofType = shownType
      ? aircraft.filter((one) => one.aircraftTypeCode === shownType)
      : aircraft;
    // As in the legend's counts, a stored aircraft is in no state.
    const isInState = ({ status, registrationKey }: FleetAircraft) =>
      status === 'active' && catchState(seen.sightings, registrationKey) === chosenState;
    return chosenState ? ofType.filter(isInState) : ofType;
  }, [aircraft, shownType, chosenState, seen]);
  const rows = useMemo(
    () => gridRows(shown, [...byType.keys()], columns),
    [shown, byType, columns],
  );
  const sharing = useBusyAction(() =>
    shareText(needsText(fleet.airline.name, shown, [...byType.keys()])),
  );

  const renderRow = ({ item }: { item: GridRow }) => {
    if (item.kind === 'tiles') {
      return (
        <TileRow
          aircraft={item.aircraft}
          columns={columns}
          sightings={seen.sightings}
          onPress={setOpened}
        />
      );
    }
    if (item.kind === 'stored') {
      return (
        <View style={styles.stored}>
          <SectionLabel>{t('fleets.stored')}</SectionLabel>
        </View>
      );
    }
    const progress = byType.get(item.typeCode);
    return progress ? <TypeHeading typeCode={item.typeCode} progress={progress} /> : null;
  };

  return (
    <>
      <FlashList
        data={rows}
        drawDistance={DRAWN_AHEAD}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <FleetSummary
              airline={fleet.airline}
              progress={overall}
              chosen={chosenState}
              onChoose={setChosenState}
            />
            <TypeChips byType={byType} chosen={shownType} onChoose={setChosenType} />
            {chosenState === 'unseen' && shown.length > 0 && (
              <Button
                variant="secondary"
                icon="share-alt"
                label={t('fleets.shareNeeds', { count: shown.length })}
                style={styles.share}
                {...sharing}
              />
            )}
          </>
        }
        ListEmptyComponent={
          chosenState ? (
            <StateCard
              icon="filter"
              title={t('fleets.noneInState')}
              message={t('fleets.noneInStateHint')}
            />
          ) : (
            <NoAircraft />
          )
        }
      />
      {opened && <AircraftSheet aircraft={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: space.xs },
  share: { marginTop: space.sm },
  stored: { paddingTop: space.gutter, paddingBottom: space.xs },
});
