import { useState } from 'react';
import Screen from '../../components/layout/Screen';
import AirportPicker from '../../components/pickers/AirportPicker';
import SignInNeeded from '../../components/status/SignInNeeded';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { useHomeAirport } from '../../store/homeAirportStore';
import { useSession } from '../../store/sessionStore';
import AirportLocations from './AirportLocations';

export default function LocationsScreen({ route }: ScreenProps<'Locations'>) {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const home = useHomeAirport();
  const [chosen, setChosen] = useState(route.params?.airportIcao);
  const airportIcao = chosen ?? home;

  if (!isSignedIn) {
    return (
      <Screen title={t('locations.title')}>
        <SignInNeeded title={t('locations.signIn')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('locations.title')}>
      <AirportPicker label={t('pickers.airport')} value={airportIcao} onChange={setChosen} />
      {airportIcao ? (
        <AirportLocations airportIcao={airportIcao} />
      ) : (
        <StateCard
          icon="binoculars"
          title={t('locations.noAirport')}
          message={t('locations.noAirportDetail')}
        />
      )}
    </Screen>
  );
}
