import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { showError } from '../../store/toastStore';
import Button from './Button';

const links = () =>
  [
    { label: t('paywall.terms'), url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: t('paywall.privacy'), url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ].filter((link): link is { label: string; url: string } => Boolean(link.url));

/** The stores require these beside a price, and within easy reach of everyone. */
export default function LegalLinks() {
  if (links().length === 0) return null;
  return (
    <View style={styles.links}>
      {links().map(({ label, url }) => (
        <Button
          key={label}
          role="link"
          variant="plain"
          label={label}
          onPress={() => void openURL(url).catch(showError)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
