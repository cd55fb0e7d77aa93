import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Magnifies `children` around the focal point for the duration of a pinch. */
export function PinchZoom({ children }) {
  const center = useSharedValue({ x: 0, y: 0 });
  const anchor = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      anchor.set({ x: focalX - center.get().x, y: focalY - center.get().y });
    })
    .onUpdate((event) => {
      if (event.numberOfPointers < 2) return;
      const nextScale = Math.min(MAX_SCALE, Math.max(1, event.scale));
      scale.set(nextScale);
      offsetX.set(event.focalX - center.get().x - anchor.get().x * nextScale);
      offsetY.set(event.focalY - center.get().y - anchor.get().y * nextScale);
    })
    .onEnd(() => {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    center.set({ x: layout.width / 2, y: layout.height / 2 });
  }

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} style={styles.frame} onLayout={handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
