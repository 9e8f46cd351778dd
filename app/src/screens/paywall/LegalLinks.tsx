import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { explainError } from '../../api/explainError';
import Button from '../../components/controls/Button';
import { t } from '../../i18n/t';
import { showToast } from '../../store/toastStore';

// Both stores require these beside a subscription's price.
const LINKS = [
  { words: 'paywall.terms', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { words: 'paywall.privacy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
] as const;

const open = (url: string) =>
  void openURL(url).catch((error) => showToast({ message: explainError(error), tone: 'error' }));

export default function LegalLinks() {
  return (
    <View style={styles.links}>
      {LINKS.map(({ words, url }) =>
        url ? (
          <Button
            key={words}
            role="link"
            variant="plain"
            label={t(words)}
            onPress={() => open(url)}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
