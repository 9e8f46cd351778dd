import { useNavigation } from '@react-navigation/native';
import type { Entry } from '@spotting/core/entry/entry';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import Sheet from '../../components/overlays/Sheet';
import { t } from '../../i18n/t';
import { getSightings, useLogbook } from '../../store/logbookStore';
import { formatObserved } from '../../utils/formatDate';
import { aircraftTypeLabel, airportLabel } from '../../utils/referenceNames';
import { CATCH_LOOKS } from './catchLooks';

function describe({ kind, airportIcao, originIcao = airportIcao }: Entry): string {
  const place = airportLabel(kind === 'flown' ? originIcao : airportIcao);
  return t(kind === 'flown' ? 'fleets.flownFrom' : 'fleets.spottedAt', { place });
}

interface Props {
  aircraft: FleetAircraft;
  onClose: () => void;
}

export default function AircraftSheet({ aircraft, onClose }: Props) {
  const navigation = useNavigation();
  const { registrationKey, registrationDisplay, airlineId, aircraftTypeCode } = aircraft;
  const entries = useLogbook(() => getSightings().get(registrationKey));

  const logIt = () => {
    onClose();
    const prefill = { registrationRaw: registrationDisplay, airlineId, aircraftTypeCode };
    navigation.navigate('EntryEditor', { prefill });
  };
  const open = (entryId: string) => {
    onClose();
    navigation.navigate('EntryDetail', { entryId });
  };

  return (
    <Sheet
      visible
      title={`${registrationDisplay} · ${aircraftTypeLabel(aircraftTypeCode)}`}
      onClose={onClose}
    >
      {!entries && <AppText color="muted">{t('fleets.notSeenYet')}</AppText>}
      <Button
        icon="plus"
        label={t(entries ? 'fleets.logItAgain' : 'fleets.logIt')}
        onPress={logIt}
      />
      {entries && (
        <SettingsGroup title={t('common.entries', { count: entries.length })}>
          {entries.map((entry) => (
            <SettingsRow
              key={entry.id}
              icon={CATCH_LOOKS[entry.kind].icon}
              label={formatObserved(entry)}
              detail={describe(entry)}
              onPress={() => open(entry.id)}
            />
          ))}
        </SettingsGroup>
      )}
    </Sheet>
  );
}
