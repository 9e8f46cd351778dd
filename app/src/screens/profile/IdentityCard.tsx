import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import IconDisc from '../../components/basics/IconDisc';
import IconButton from '../../components/controls/IconButton';
import HeroCard from '../../components/layout/HeroCard';
import StatusTag from '../../components/status/StatusTag';
import { t } from '../../i18n/t';
import { useIsPro, useSession } from '../../store/sessionStore';
import { row, space } from '../../theme/tokens';

export default function IdentityCard({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { user, status } = useSession();
  const isPro = useIsPro();
  const detail = user ? user.email : t('profile.guestDetail');
  return (
    <HeroCard>
      <View style={styles.person}>
        <IconDisc icon="user" tone={user ? 'accent' : 'neutral'} size={52} />
        <View style={styles.words}>
          <View style={styles.name}>
            <AppText variant="title" style={styles.shrink}>
              {user?.displayName ?? t('profile.guest')}
            </AppText>
            {isPro && <StatusTag tone="accent" icon="crown" label={t('common.pro')} />}
          </View>
          {detail ? (
            <AppText variant="small" color="muted" numberOfLines={user ? 1 : undefined}>
              {detail}
            </AppText>
          ) : null}
        </View>
        {status === 'signedIn' && (
          <IconButton
            icon="pen"
            color="muted"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  person: { ...row, gap: space.md },
  words: { flex: 1, gap: 2 },
  name: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  shrink: { maxWidth: '100%' },
});
