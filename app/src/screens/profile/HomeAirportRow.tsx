import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import SettingsRow from '../../components/layout/SettingsRow';
import AirportSheet from '../../components/pickers/AirportSheet';
import { t } from '../../i18n/t';
import { setHomeAirport, useHomeAirport } from '../../store/homeAirportStore';
import { showError } from '../../store/toastStore';
import { row } from '../../theme/tokens';
import { airportLabel } from '../../utils/referenceNames';

const chooseHome = (icao: string | null) => void setHomeAirport(icao).catch(showError);

export default function HomeAirportRow() {
  const [isOpen, setOpen] = useState(false);
  const home = useHomeAirport();
  const label = t('profile.homeAirport');
  const detail = home ? airportLabel(home) : t('profile.homeAirportHint');
  return (
    <View style={row}>
      <View style={styles.fill}>
        <SettingsRow
          icon="home"
          label={label}
          detail={detail}
          aria-label={`${label}: ${detail}`}
          chevron={!home}
          onPress={() => setOpen(true)}
        />
      </View>
      {home && (
        <IconButton
          icon="times-circle"
          color="muted"
          label={t('common.clear', { label })}
          onPress={() => chooseHome(null)}
        />
      )}
      {isOpen && (
        <AirportSheet
          title={label}
          value={home}
          onPick={chooseHome}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
