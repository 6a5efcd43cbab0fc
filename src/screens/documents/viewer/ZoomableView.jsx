import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampOffset,
  clampZoom,
  DOUBLE_TAP_ZOOM,
  getFocalOffset,
  MIN_ZOOM,
} from './zoom';

const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_DISTANCE = 10;

/** Pinch, double tap and drag. A horizontal swipe at the smallest zoom calls `onSwipe` with 1 or -1. */
export function ZoomableView({ zoom, onZoomChange, onSwipe, children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(zoom);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwipe = useSharedValue(false);

  useEffect(() => {
    scale.set(withTiming(zoom));
  }, [zoom, scale]);

  function moveTo(x, y, targetScale) {
    'worklet';
    offsetX.set(clampOffset(x, targetScale, size.get().width));
    offsetY.set(clampOffset(y, targetScale, size.get().height));
  }

  function focusOn(focalX, focalY, targetScale) {
    'worklet';
    const ratio = targetScale / scale.get();
    moveTo(
      getFocalOffset(offsetX.get(), ratio, focalX, size.get().width),
      getFocalOffset(offsetY.get(), ratio, focalY, size.get().height),
      targetScale,
    );
  }

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clampZoom(scale.get() * scaleChange);
      focusOn(focalX, focalY, nextScale);
      scale.set(nextScale);
      isSwipe.set(false);
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, scale.get());
    },
  });

  const pan = usePanGesture({
    testID: 'viewer-pan',
    averageTouches: true,
    onBegin: () => {
      isSwipe.set(scale.get() === MIN_ZOOM);
      moveTo(offsetX.get(), offsetY.get(), scale.get());
    },
    onUpdate: ({ changeX, changeY }) => {
      moveTo(offsetX.get() + changeX, offsetY.get() + changeY, scale.get());
    },
    onDeactivate: ({ translationX }) => {
      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      if (scale.get() > MIN_ZOOM) {
        scheduleOnRN(onZoomChange, MIN_ZOOM);
      } else {
        focusOn(x, y, DOUBLE_TAP_ZOOM);
        scheduleOnRN(onZoomChange, DOUBLE_TAP_ZOOM);
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  // Clamping to the current scale moves the content along with a zoom animation.
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), scale.get(), size.get().width) },
      {
        translateY: clampOffset(offsetY.get(), scale.get(), size.get().height),
      },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View
          testID="zoomable-content"
          style={[styles.content, transformStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
