import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Icon from '../../components/basics/Icon';
import IconDisc from '../../components/basics/IconDisc';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ConfirmEmailNotice from '../../components/status/ConfirmEmailNotice';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { getRoomForEntries, useLogbook } from '../../store/logbookStore';
import { useIsPro, useMustConfirmEmail, useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { row, space } from '../../theme/tokens';
import { formatLocalDate } from '../../utils/formatDate';
import Checkout from './Checkout';

const BENEFITS = [
  { icon: 'infinity', words: 'paywall.benefit.entries' },
  { icon: 'cloud-upload-alt', words: 'paywall.benefit.sync' },
  { icon: 'broadcast-tower', words: 'paywall.benefit.live' },
  { icon: 'globe-europe', words: 'paywall.benefit.map' },
  { icon: 'trophy', words: 'paywall.benefit.badges' },
] as const;

export default function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const user = useSession((session) => (session.status === 'signedIn' ? session.user : undefined));
  const isPro = useIsPro();
  const mustConfirm = useMustConfirmEmail();
  const isFull = useLogbook(() => getRoomForEntries() === 0);
  const leftBehind = useLogbook((logbook) => logbook.leftBehind);
  const until = !user?.subscription?.willRenew && user?.proExpiresAt;

  function closeUnlocked() {
    showToast({ message: t('paywall.unlocked') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title={t('paywall.title')}>
      <View style={styles.hero}>
        <IconDisc icon="crown" size={72} />
        <AppText variant="title" center>
          {isFull ? t('paywall.atLimit', { count: FREE_ENTRY_LIMIT }) : t('paywall.tagline')}
        </AppText>
      </View>
      <Card style={styles.benefits}>
        {BENEFITS.map(({ icon, words }) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} color="accent" style={styles.icon} />
            <AppText style={styles.words}>{t(words)}</AppText>
          </View>
        ))}
      </Card>
      {isPro ? (
        <Notice
          tone="success"
          message={
            until ? t('paywall.activeUntil', { date: formatLocalDate(until) }) : t('paywall.active')
          }
        />
      ) : mustConfirm ? (
        <ConfirmEmailNotice />
      ) : user ? (
        <Checkout userId={user.id} onUnlocked={closeUnlocked} />
      ) : (
        <>
          {leftBehind > 0 && (
            <Notice tone="neutral" message={t('left.countsToLimit', { count: leftBehind })} />
          )}
          <Notice message={t('paywall.needsAccount')} />
          <Button
            icon="sign-in-alt"
            label={t('paywall.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md, paddingBottom: space.xs },
  benefits: { gap: space.md },
  benefit: { ...row, gap: space.md },
  icon: { width: 24, textAlign: 'center' },
  words: { flex: 1 },
});
