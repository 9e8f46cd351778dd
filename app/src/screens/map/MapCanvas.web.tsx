import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import SvgMap from './browser/SvgMap';
import type { Size } from './browser/viewport';
import type { CanvasProps } from './canvasProps';

/** A browser has no react-native-maps, so it draws a world of its own, with no tiles to fetch. */
export default function MapCanvas(props: CanvasProps) {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden tab has no size.
    if (width > 0) setSize({ width, height });
  };
  return (
    <View onLayout={measure} style={styles.sea}>
      {size && <SvgMap {...props} size={size} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sea: { flex: 1, backgroundColor: palette.map.sea },
}));
