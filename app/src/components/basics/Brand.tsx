import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { t } from '../../i18n/t';
import { radius, space } from '../../theme/tokens';
import AppText from './AppText';

/** The logo, wordmark and tagline. */
export default function Brand() {
  return (
    <View style={styles.brand}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText role="heading" variant="hero" center>
        {t('auth.wordmark.first')}{' '}
        <AppText variant="hero" color="accent">
          {t('auth.wordmark.second')}
        </AppText>
      </AppText>
      <AppText color="muted" center>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 6 },
  logo: { width: 84, height: 84, borderRadius: radius.sheet, marginBottom: space.md },
});
