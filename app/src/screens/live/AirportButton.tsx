import { StyleSheet } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { airportLabel } from '../../utils/referenceNames';

/** The board's airport. It sits in the header, to leave the screen to the flights. */
export default function AirportButton({ icao, onPress }: { icao?: string; onPress: () => void }) {
  const shown = icao ? airportLabel(icao) : t('pickers.chooseAirport');
  return (
    <Touchable
      aria-label={`${t('pickers.airport')}: ${shown}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="strong" color="accent" numberOfLines={1} style={styles.name}>
        {shown}
      </AppText>
      <Icon name="chevron-down" size={12} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...row, flexShrink: 1, gap: 6, paddingHorizontal: space.sm },
  name: { flexShrink: 1 },
});
