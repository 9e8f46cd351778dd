import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { newestFirst } from '../../services/logbook/entryOrder';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { findFleetAircraft, useFleetStore } from '../../store/fleets/fleetStore';
import { space } from '../../theme/tokens';
import { formatDate } from '../../utils/formatDate';

interface Props {
  entry: LocalEntry;
  others: readonly LocalEntry[];
}

/** The fleet that lists the aircraft or, failing that, the fleet of the entry's airline. */
const useFleetOf = ({ registrationKey, airlineId }: LocalEntry) =>
  useFleetStore(({ fleets }) => {
    const id = findFleetAircraft(registrationKey)?.airlineId ?? airlineId;
    return fleets.find(({ airline }) => airline.id === id)?.airline;
  });

/** When and how often the aircraft has been seen, and the way to its fleet. */
export default function AircraftRecord({ entry, others }: Props) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const fleet = useFleetOf(entry);
  const sightings = entry.deletedAt ? others : [entry, ...others].sort(newestFirst);
  const [last, first] = [sightings[0], sightings.at(-1)];
  if (!last || !first) return null;

  const figures = [
    [t('detail.firstSeen'), formatDate(first.observedAt)],
    [t('detail.lastSeen'), formatDate(last.observedAt)],
    [t('detail.seen'), t('detail.times', { count: sightings.length })],
  ];
  return (
    <SettingsGroup>
      <View style={[styles.figures, !isTextLarge && styles.sideBySide]}>
        {figures.map(([label, value]) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText variant="meta" color="muted">
              {label}
            </AppText>
            <AppText variant="strong">{value}</AppText>
          </View>
        ))}
      </View>
      {fleet && (
        <SettingsRow
          icon="plane"
          label={t('detail.fleet', { airline: fleet.name })}
          onPress={() => navigation.navigate('FleetDetail', { airlineId: fleet.id })}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.sm, padding: space.card },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
