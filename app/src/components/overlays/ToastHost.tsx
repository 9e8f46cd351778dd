import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../../store/toastStore';
import { themedStyles } from '../../theme/themedStyles';
import { column, size, space } from '../../theme/tokens';
import Notice from '../status/Notice';

export default function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast, place } = useToastStore();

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
    <View testID="toast" style={[styles.layer, styles[place], { top }]}>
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
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    paddingTop: 6,
    pointerEvents: 'box-none',
  },
  overTitle: {},
  belowHeader: { paddingTop: 0, marginTop: size.header },
  besideBack: { left: size.touch + space.sm },
  toast: { ...column, boxShadow: palette.shadow },
}));
