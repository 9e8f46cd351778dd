import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { t } from '../../i18n/t';
import { changePreferences, THEME_CHOICES, usePreferences } from '../../store/preferencesStore';

export default function ProfileScreen() {
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <Screen title={t('tabs.Profile')}>
      <SegmentedControl
        label={t('profile.appearance')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`profile.theme.${value}`) }))}
        value={theme}
        onChange={(choice) => void changePreferences({ theme: choice })}
      />
    </Screen>
  );
}
