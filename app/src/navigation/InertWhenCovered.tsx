import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, the Tab key would otherwise reach the controls of a screen that is out of sight. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <View style={styles.fill} {...(Platform.OS === 'web' && { inert })}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const inertWhenCovered = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
