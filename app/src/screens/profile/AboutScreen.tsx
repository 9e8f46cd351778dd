import { credits } from '@spotting/data/credits';
import Constants from 'expo-constants';
import { Linking, StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Brand from '../../components/basics/Brand';
import Screen from '../../components/layout/Screen';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { showError } from '../../store/toastStore';
import { space } from '../../theme/tokens';
import FailureLogRow from './FailureLogRow';
import RegisterCredit from './RegisterCredit';

export default function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')}>
      <View style={styles.brand}>
        <Brand />
        {version ? (
          <AppText variant="meta" color="muted" center>
            {t('about.version', { version })}
          </AppText>
        ) : null}
      </View>
      <FailureLogRow />
      <SettingsGroup title={t('about.data')}>
        {credits.map(({ subject, source, licence, url }) => (
          <SettingsRow
            key={subject}
            icon="database"
            label={subject}
            detail={t('about.credit', { source, licence })}
            onPress={url ? () => void Linking.openURL(url).catch(showError) : undefined}
          />
        ))}
        <RegisterCredit />
      </SettingsGroup>
      <SettingsGroup title={t('about.design')}>
        <SettingsRow icon="font" label={t('about.typeface')} detail={t('about.typefaceCredit')} />
        <SettingsRow icon="icons" label={t('about.icons')} detail={t('about.iconsCredit')} />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { gap: space.sm, paddingVertical: space.md } });
