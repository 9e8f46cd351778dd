import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../navigation/routes';
import { useMustConfirmEmail, useSession } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';

/** However the user signs in, this closes Sign-in and every screen that was opened from it. */
export function useCloseWhenSignedIn({ navigation, route }: ScreenProps<'SignIn'>): void {
  const name = useSession(({ status, user }) => status === 'signedIn' && user?.displayName);
  const mustConfirm = useMustConfirmEmail();
  useEffect(() => {
    if (!name) return;
    const { routes } = navigation.getState();
    const position = routes.findIndex(({ key }) => key === route.key);
    if (position < 0) return;
    Keyboard.dismiss();
    navigation.pop(routes.length - position);
    if (mustConfirm) navigation.navigate('ConfirmEmail');
    showToast({ message: t('auth.signedIn', { name }) });
  }, [name, mustConfirm, navigation, route.key]);
}
