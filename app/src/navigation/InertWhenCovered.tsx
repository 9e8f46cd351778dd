import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

// Unlike `display: none`, this keeps a list's size and its place.
const UNDRAWN = { contentVisibility: 'hidden' } as ViewStyle;

/**
 * In a browser, the Tab key would otherwise reach the controls of a screen that is out of sight,
 * and each frame would pay for drawing it.
 */
function InertWhenCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.fill, isCovered && UNDRAWN]} {...(isCovered && { inert: true })}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const inertWhenCovered = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
