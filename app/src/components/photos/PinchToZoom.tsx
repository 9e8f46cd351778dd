import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MAX_ZOOM } from './zoomLimit';

/** Magnifies around two fingers while they are down, which leaves one finger free for swiping. */
export default function PinchToZoom({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1);
  const centre = useSharedValue({ x: 0, y: 0 });
  const grip = useSharedValue({ x: 0, y: 0 });
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => grip.set({ x: focalX, y: focalY }))
    .onUpdate((event) => {
      if (event.numberOfPointers < 2) return;
      scale.set(Math.min(MAX_ZOOM, Math.max(1, event.scale)));
      dragX.set(event.focalX - grip.get().x);
      dragY.set(event.focalY - grip.get().y);
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      dragX.set(withTiming(0));
      dragY.set(withTiming(0));
    });

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragX.get() + (centre.get().x - grip.get().x) * (scale.get() - 1) },
      { translateY: dragY.get() + (centre.get().y - grip.get().y) * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          centre.set({ x: layout.width / 2, y: layout.height / 2 })
        }
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
