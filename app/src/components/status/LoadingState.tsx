import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { usePalette } from '../../theme/themedStyles';
import { centered, space } from '../../theme/tokens';
import AppText from '../basics/AppText';

export default function LoadingState({ label = t('common.loading') }: { label?: string }) {
  const palette = usePalette();
  return (
    <View role="status" style={styles.box}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AppText variant="small" color="muted" center>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ box: { ...centered, gap: space.md, padding: space.xl } });
