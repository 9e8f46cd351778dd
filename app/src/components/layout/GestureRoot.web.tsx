import { StyleSheet, View, type ViewProps } from 'react-native';

/** A browser has gestures of its own, so the library stays out of its script. */
export default function GestureRoot({ style = styles.fill, ...props }: ViewProps) {
  return <View {...props} style={style} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
