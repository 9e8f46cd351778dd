import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Brand from '../../components/basics/Brand';
import IconDisc from '../../components/basics/IconDisc';
import Button from '../../components/controls/Button';
import LegalLinks from '../../components/controls/LegalLinks';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { changePreferences } from '../../store/preferencesStore';
import { useSession } from '../../store/sessionStore';
import { column, space } from '../../theme/tokens';
import SkyPattern from './SkyPattern';
import SocialButtons from './SocialButtons';
import { useCloseWhenSignedIn } from './useCloseWhenSignedIn';

const HIGHLIGHTS = [
  { icon: 'binoculars', words: 'auth.highlight.log' },
  { icon: 'plane', words: 'auth.highlight.fleets' },
  { icon: 'cloud-upload-alt', words: 'auth.highlight.backup' },
] as const;

const rememberWelcome = () =>
  void changePreferences({ welcomed: true }).catch(reportAs('store the preferences'));

export default function SignInScreen(props: ScreenProps<'SignIn'>) {
  const { navigation } = props;
  const expired = useSession((session) => session.status === 'expired');
  useCloseWhenSignedIn(props);
  useEffect(() => navigation.addListener('beforeRemove', rememberWelcome), [navigation]);
  const openForm = (newAccount: boolean) => navigation.navigate('EmailSignIn', { newAccount });

  return (
    <Screen backdrop={<SkyPattern />}>
      <View style={styles.hero}>
        <Brand />
        <View style={styles.highlights}>
          {HIGHLIGHTS.map(({ icon, words }) => (
            <View key={icon} style={styles.highlight}>
              <IconDisc icon={icon} size={44} />
              <AppText variant="meta" color="muted" center>
                {t(words)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.actions}>
        {expired ? (
          <Notice tone="accent" message={t('auth.expired')} />
        ) : (
          <Button icon="user-plus" label={t('auth.createAccount')} onPress={() => openForm(true)} />
        )}
        <Button
          icon="envelope"
          variant={expired ? 'primary' : 'secondary'}
          label={t('auth.signInWithEmail')}
          onPress={() => openForm(false)}
        />
        <SocialButtons />
        <Button variant="plain" label={t('auth.skip')} onPress={() => navigation.goBack()} />
        {!expired && (
          <AppText variant="meta" color="muted" center style={styles.hint}>
            {t('auth.skipHint')}
          </AppText>
        )}
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingVertical: space.gutter },
  highlights: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  highlight: { flex: 1, maxWidth: 104, alignItems: 'center', gap: space.sm },
  actions: { ...column, maxWidth: 440, gap: 10, paddingHorizontal: space.sm },
  hint: { marginTop: -space.sm },
});
