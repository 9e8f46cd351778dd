import { openURL } from 'expo-linking';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { useSession } from '../../store/sessionStore';
import { showError } from '../../store/toastStore';

const PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Leads to the store that sold it, which need not be this phone's. */
export default function ManageSubscriptionRow() {
  const store = useSession(({ user }) => user?.subscription?.store);
  if (!store) return null;
  return (
    <SettingsRow
      icon="external-link-alt"
      label={t('profile.plan.manage')}
      detail={t(`profile.plan.manageIn.${store}`)}
      onPress={() => void openURL(PAGES[store]).catch(showError)}
    />
  );
}
