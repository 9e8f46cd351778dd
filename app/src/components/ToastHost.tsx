import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../store/toastStore';
import { themedStyles } from '../theme/themedStyles';
import { column, space } from '../theme/tokens';
import Notice from './Notice';

export default function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  // iOS has no live regions.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;
  const act = () => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View testID="toast" style={[styles.layer, { top }]}>
      <Notice
        message={message}
        tone={tone}
        action={action && { label: action.label, onPress: act }}
        onDismiss={dismissToast}
        style={styles.toast}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // It stops short of Back, which must stay within reach straight after a save.
  layer: {
    position: 'absolute',
    left: 52,
    right: space.sm,
    paddingTop: 6,
    pointerEvents: 'box-none',
  },
  toast: { ...column, boxShadow: palette.shadow },
}));
