import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * iOS drops a request to show or close a modal while another is still closing, which can leave an
 * unseen one over the app for good. Answering a dialog often closes a sheet or opens the next
 * dialog, so there it is a plain view.
 */
function CoveringView({ label, onClose, children }: Props) {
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

/** It takes Android's back button, and a browser's Escape key and focus. */
function SystemWindow({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export default Platform.OS === 'ios' ? CoveringView : SystemWindow;
