import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { readFailures } from '../../services/diagnostics/failureLog';
import { outgoingFile } from '../../services/storage/outgoingFile';

async function shareLog(): Promise<void> {
  const { name, version, ios, android } = Constants.expoConfig ?? {};
  const file = outgoingFile('spotting-logbook-problems.txt', 'text/plain');
  const build = ios?.buildNumber ?? android?.versionCode;
  const system = Platform.OS === 'web' ? 'a browser' : `${Platform.OS} ${Platform.Version}`;
  file.append(`${name} ${version}${build ? ` (${build})` : ''}, on ${system}\n`);
  for (const { lastAt, what, times, detail } of await readFailures()) {
    file.append(`\n${lastAt} ${what} (x${times})\n${detail}\n`);
  }
  await file.share();
}

export default function FailureLogRow() {
  const { data: failures = [] } = useQuery({ queryKey: ['failures'], queryFn: readFailures });
  const sharing = useBusyAction(shareLog);
  const count = failures.length;
  if (count === 0) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon="bug"
        label={t('about.log.share')}
        detail={t('about.log.holds', { count })}
        {...sharing}
      />
    </SettingsGroup>
  );
}
