import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import SystemWindow, { type WindowProps } from './SystemWindow';

/**
 * iOS drops a request to show or close a modal while another is still closing, which can leave an
 * unseen one over the app for good. Answering a dialog often closes a sheet or opens the next
 * dialog, so there it is a plain view.
 */
function CoveringView({ label, onClose, children }: WindowProps) {
  const view = useRef<View>(null);
  useEffect(() => {
    Keyboard.dismiss();
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [label]);
  return (
    <View
      ref={view}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

export default Platform.OS === 'ios' ? CoveringView : SystemWindow;
