import Screen from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useFleetStore } from '../../store/fleets/fleetStore';
import FleetGrid from './FleetGrid';
import NoAircraft from './NoAircraft';
import TrackButton from './TrackButton';

export default function FleetDetailScreen({ route }: ScreenProps<'FleetDetail'>) {
  const { airlineId } = route.params;
  const fleet = useFleetStore(({ fleets }) =>
    fleets.find(({ airline }) => airline.id === airlineId),
  );
  return (
    <Screen
      title={fleet?.airline.name ?? airlineId}
      actions={fleet && <TrackButton airline={fleet.airline} />}
      scroll={!fleet}
    >
      {fleet ? <FleetGrid fleet={fleet} /> : <NoAircraft />}
    </Screen>
  );
}
