import { useNavigation } from '@react-navigation/native';
import { DISPLAY_NAME_NEEDED } from '@spotting/core/wire/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { ApiError } from '../../api/apiError';
import { explainError } from '../../api/explainError';
import { fetchServerConfig } from '../../api/serverConfig';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import {
  availableProviders,
  requestSignIn,
  type Provider,
} from '../../services/socialSignIn/providers';
import { api, signIn } from '../../store/sessionStore';
import { useScheme } from '../../theme/themedStyles';
import { radius, size } from '../../theme/tokens';
import AdoptionNotice from './AdoptionNotice';

async function offeredProviders(): Promise<Provider[]> {
  const available = await availableProviders();
  if (available.length === 0) return [];
  const { signInProviders } = await fetchServerConfig(api);
  return available.filter((provider) => signInProviders.includes(provider));
}

/** The sign-ins that both this build and its server are set up for. */
export default function SocialButtons() {
  const navigation = useNavigation();
  const isDark = useScheme() === 'dark';
  const { data: offered = [] } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: offeredProviders,
    // The first launch may have no signal, and someone with no password has no other way in.
    refetchInterval: ({ state }) => (state.error ? 5000 : false),
  });

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(method: Provider) {
      const request = await requestSignIn(method);
      if (!request) return;
      await signIn(request).catch((failure: unknown) => {
        if (!(failure instanceof ApiError && failure.details.code === DISPLAY_NAME_NEEDED))
          throw failure;
        navigation.navigate('ChooseName', request);
      });
    },
  });
  const start = (method: Provider) => {
    if (!isPending) mutate(method);
  };

  return (
    <>
      {offered.length > 0 && <AdoptionNotice />}
      {error && <Notice tone="error" message={explainError(error)} />}
      {offered.includes('apple') && (
        <AppleAuthenticationButton
          testID="appleSignIn"
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
          cornerRadius={radius.card}
          style={styles.apple}
          onPress={() => start('apple')}
        />
      )}
      {offered.includes('google') && (
        <Button
          icon="google"
          variant="secondary"
          label={t('auth.continueWithGoogle')}
          busy={isPending && variables === 'google'}
          onPress={() => start('google')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ apple: { width: '100%', height: size.control } });
