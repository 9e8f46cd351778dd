import type { LiveFlight } from '@spotting/core/wire/live';
import { catalog } from '@spotting/data/catalog';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import RegistrationText from '../../components/basics/RegistrationText';
import Card from '../../components/layout/Card';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { formatTime, formatWeekday } from '../../utils/formatDate';
import { joinParts } from '../../utils/joinText';
import { aircraftTypeLabel, airportShortLabel, operatorLabel } from '../../utils/referenceNames';

interface Props {
  flight: LiveFlight;
  isPast: boolean;
  /** Its aircraft is not in the logbook. */
  isNeeded: boolean;
  onPress: () => void;
}

function otherPlace({ direction, otherIcao, otherName }: LiveFlight): string | undefined {
  // Some cities come with their district in brackets.
  const city = otherIcao && catalog.airport(otherIcao)?.city.split(' (')[0];
  const code = otherIcao && airportShortLabel(otherIcao);
  const place = city ? `${city} (${code})` : (code ?? otherName);
  return place && t(`live.other.${direction}`, { place });
}

export default function FlightRow({ flight, isPast, isNeeded, onPress }: Props) {
  const { flightNumber, airlineId, airlineName, typeCode, registration } = flight;
  const place = otherPlace(flight);
  const airline = operatorLabel({ airlineId, operatorName: airlineName });
  const type = typeCode && aircraftTypeLabel(typeCode);
  return (
    <Card accessibilityHint={t('live.logHint')} onPress={onPress} style={styles.card}>
      <View style={styles.when}>
        <AppText variant="strong" color={isPast ? 'muted' : 'accent'} style={styles.time}>
          {formatTime(flight.time)}
        </AppText>
        <AppText variant="meta" color="muted">
          {formatWeekday(flight.time)}
        </AppText>
      </View>
      <View style={styles.facts}>
        <View style={styles.codes}>
          <AppText variant="strong">{flightNumber}</AppText>
          {registration ? <RegistrationText variant="body">{registration}</RegistrationText> : null}
        </View>
        <View style={styles.line}>
          <AppText variant="small" style={styles.place}>
            {place}
          </AppText>
          {isNeeded && <StatusTag tone="accent" label={t('live.needed')} />}
        </View>
        <AppText variant="small" color="muted">
          {joinParts(airline, type)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.card, paddingVertical: space.sm, marginBottom: 6 },
  time: { fontVariant: ['tabular-nums'] },
  when: { alignItems: 'center' },
  facts: { flex: 1 },
  codes: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  line: { ...row, gap: space.sm },
  place: { flex: 1 },
});
