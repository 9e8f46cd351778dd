import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTints } from '../../theme/ink';
import type { Tone } from '../../theme/palettes';
import { radius, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';

interface Props {
  label: string;
  /** Spotted is `success` and flown is `info`, as on the fleet tiles. */
  tone?: Tone;
  icon?: IconName;
  /** For a tag that every row of a list repeats. */
  small?: boolean;
}

function StatusTag({ label, tone = 'neutral', icon, small }: Props) {
  const tint = useTints()[tone];
  return (
    <View style={[styles.tag, small && styles.smallTag, tint]}>
      {icon && <Icon name={icon} size={10} color={`on:${tone}`} />}
      <AppText
        variant="meta"
        color={`on:${tone}`}
        style={[styles.label, small && styles.smallLabel]}
      >
        {label}
      </AppText>
    </View>
  );
}

export default memo(StatusTag);

const styles = StyleSheet.create({
  tag: {
    ...row,
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { fontWeight: '700', flexShrink: 1 },
  smallTag: { paddingHorizontal: 6, paddingVertical: 1 },
  smallLabel: { fontSize: 11, fontWeight: '600' },
});
