import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryBackup } from '../../hooks/useEntryBackup';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';

const LOOKS = {
  backedUp: { icon: 'check', iconColor: 'success', color: 'muted' },
  waiting: { icon: 'cloud-upload-alt', iconColor: 'accent', color: 'accent' },
  waitingForWifi: { icon: 'wifi', iconColor: 'accent', color: 'accent' },
  phoneOnly: { icon: 'mobile-alt', iconColor: 'muted', color: 'muted' },
  photoMissing: { icon: 'image', iconColor: 'accent', color: 'accent' },
  failed: { icon: 'exclamation-triangle', iconColor: 'error', color: 'error' },
} as const;

interface Props {
  backup: EntryBackup;
  /** Only a problem gets words. The rest keep theirs for a screen reader. */
  quiet?: boolean;
}

function BackupMark({ backup, quiet }: Props) {
  const { icon, iconColor, color } = LOOKS[backup];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={10} color={iconColor} />
      <AppText variant="meta" color={color} style={quiet && color === 'muted' && styles.unseen}>
        {t(`entry.backup.${backup}`)}
      </AppText>
    </View>
  );
}

export default memo(BackupMark);

const styles = StyleSheet.create({
  mark: { ...row, gap: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
