import { useNavigation } from '@react-navigation/native';
import LegalLinks from '../../components/controls/LegalLinks';
import Screen from '../../components/layout/Screen';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import ConfirmEmailNotice from '../../components/status/ConfirmEmailNotice';
import { t } from '../../i18n/t';
import AccountRows from './AccountRows';
import IdentityCard from './IdentityCard';
import LeftLogbooksRow from './LeftLogbooksRow';
import LogbookCounts from './LogbookCounts';
import ManageSubscriptionRow from './ManageSubscriptionRow';
import PhoneSettings from './PhoneSettings';
import PlanRow from './PlanRow';
import ProgressLinks from './ProgressLinks';
import RestoreRow from './RestoreRow';
import SyncCard from './SyncCard';

export default function ProfileScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.Profile')}>
      <IdentityCard>
        <LogbookCounts />
        <ProgressLinks />
      </IdentityCard>
      <ConfirmEmailNotice />
      <SyncCard />
      <SettingsGroup>
        <SettingsRow
          icon="binoculars"
          label={t('locations.title')}
          onPress={() => navigation.navigate('Locations')}
        />
        <SettingsRow
          icon="file-import"
          label={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <SettingsRow
          icon="file-export"
          label={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <LeftLogbooksRow />
      </SettingsGroup>
      <SettingsGroup title={t('profile.subscription')}>
        <PlanRow />
        <ManageSubscriptionRow />
        <RestoreRow />
      </SettingsGroup>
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
