import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n/t';
import { useSyncStatus } from '../../store/sync/syncStore';
import { space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import ProgressBar from './ProgressBar';

/** Shows only during a long backup or restore. */
export default function SyncProgressBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const progress = useSyncStatus((status) => status.progress);
  if (!progress) return null;
  const { task, done, total } = progress;
  const label = t(`sync.progress.${task}`, { done, total });
  return (
    <View style={[styles.progress, style]}>
      <AppText aria-hidden variant="small" color="muted">
        {label}
      </AppText>
      <ProgressBar label={label} value={done} max={total} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });
