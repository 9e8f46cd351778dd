import { StyleSheet, View } from 'react-native';
import AirportPicker from '../../components/pickers/AirportPicker';
import Field from '../../components/fields/Field';
import SectionLabel from '../../components/basics/SectionLabel';
import SegmentedControl from '../../components/controls/SegmentedControl';
import { t } from '../../i18n/t';
import { setHomeAirport, useHomeAirport } from '../../store/homeAirportStore';
import { changePreferences, THEME_CHOICES, usePreferences } from '../../store/preferencesStore';
import { showError } from '../../store/toastStore';
import { space } from '../../theme/tokens';

const THEMES = THEME_CHOICES.map((value) => ({ value, label: t(`profile.theme.${value}`) }));

const chooseHome = (icao: string | null) => void setHomeAirport(icao).catch(showError);

export default function PhoneSettings() {
  const theme = usePreferences((preferences) => preferences.theme);
  const homeAirport = useHomeAirport();
  return (
    <View style={styles.settings}>
      <SectionLabel>{t('profile.settings')}</SectionLabel>
      <AirportPicker
        icon="home"
        label={t('profile.homeAirport')}
        hint={t('profile.homeAirportHint')}
        value={homeAirport}
        onChange={chooseHome}
        onClear={() => chooseHome(null)}
      />
      <Field label={t('profile.appearance')}>
        <SegmentedControl
          label={t('profile.appearance')}
          options={THEMES}
          value={theme}
          onChange={(choice) => void changePreferences({ theme: choice }).catch(showError)}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: 10, marginBottom: space.sm } });
