import { View } from 'react-native';
import SegmentedControl from '../../components/controls/SegmentedControl';
import SettingsGroup from '../../components/layout/SettingsGroup';
import { t } from '../../i18n/t';
import { changePreferences, THEME_CHOICES, usePreferences } from '../../store/preferencesStore';
import { showError } from '../../store/toastStore';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import HomeAirportRow from './HomeAirportRow';
import PhotoSettings from './PhotoSettings';

const ICONS = { dark: 'moon', light: 'sun', system: 'adjust' } as const;
const THEMES = THEME_CHOICES.map((value) => ({
  value,
  icon: ICONS[value],
  label: t(`profile.theme.${value}`),
}));

export default function PhoneSettings() {
  const styles = useStyles();
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <SettingsGroup title={t('profile.settings')}>
      <HomeAirportRow />
      <PhotoSettings />
      <View style={styles.themes}>
        <SegmentedControl
          label={t('profile.appearance')}
          options={THEMES}
          value={theme}
          onChange={(choice) => void changePreferences({ theme: choice }).catch(showError)}
        />
      </View>
    </SettingsGroup>
  );
}

const useStyles = themedStyles((palette) => ({
  themes: { padding: space.xs, borderTopWidth: 1, borderTopColor: palette.border },
}));
