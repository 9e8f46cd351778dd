import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import LegalLinks from '../../components/controls/LegalLinks';
import Screen from '../../components/layout/Screen';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import ConfirmEmailNotice from '../../components/status/ConfirmEmailNotice';
import { t } from '../../i18n/t';
import AccountRows from './AccountRows';
import IdentityCard from './IdentityCard';
import LogbookCounts from './LogbookCounts';
import ManageSubscriptionRow from './ManageSubscriptionRow';
import PhoneSettings from './PhoneSettings';
import PhotoSettings from './PhotoSettings';
import PlanRow from './PlanRow';
import { PROFILE_LINKS } from './profileLinks';
import RestoreRow from './RestoreRow';
import SyncCard from './SyncCard';

export default function ProfileScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.Profile')}>
      <IdentityCard>
        <LogbookCounts />
        <Button
          variant="secondary"
          icon="chart-bar"
          label={t('totals.open')}
          onPress={() => navigation.navigate('Totals')}
        />
      </IdentityCard>
      <ConfirmEmailNotice />
      <SyncCard />
      <SettingsGroup title={t('profile.subscription')}>
        <PlanRow />
        <ManageSubscriptionRow />
        <RestoreRow />
      </SettingsGroup>

      <SettingsGroup title={t('profile.explore')}>
        {PROFILE_LINKS.map(({ route, ...row }) => (
          <SettingsRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </SettingsGroup>
      <PhotoSettings />
      <PhoneSettings />
      <SettingsGroup>
        <SettingsRow
          icon="info-circle"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <AccountRows />
      </SettingsGroup>
      <LegalLinks />
    </Screen>
  );
}
