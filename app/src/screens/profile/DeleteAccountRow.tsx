import { StyleSheet } from 'react-native';
import SettingsRow from '../../components/layout/SettingsRow';
import TaskProgress from '../../components/status/TaskProgress';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import { askToDeleteAccount } from '../../store/account/askToDeleteAccount';
import { space } from '../../theme/tokens';

export default function DeleteAccountRow() {
  const isBackupUnread = useIsBackupUnread();
  const deleting = useBusyAction(() => askToDeleteAccount(isBackupUnread));
  return (
    <>
      <SettingsRow destructive icon="user-slash" label={t('profile.delete')} {...deleting} />
      {deleting.busy && <TaskProgress style={styles.progress} />}
    </>
  );
}

const styles = StyleSheet.create({ progress: { margin: space.sm } });
