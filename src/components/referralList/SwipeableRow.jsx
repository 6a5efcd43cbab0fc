import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  tones,
} from '../../theme';
import { Icon, Text } from '../common';

export const SWIPE_THRESHOLD = 96;
const ACTIVATION_DISTANCE = 12;
const RETURN_DURATION_MS = 180;
// A direction without an action follows the finger only this much.
const RESISTANCE = 0.12;

function ActionBackground({ action, direction, offset }) {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: offset.value * direction > 0 ? 1 : 0,
  }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: Math.abs(offset.value) >= SWIPE_THRESHOLD ? 1.05 : 0.9 },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.background,
        direction < 0 && styles.trailingBackground,
        { backgroundColor: tones[action.tone].foreground },
        visibilityStyle,
      ]}
    >
      <Animated.View style={[styles.action, labelStyle]}>
        <Icon name={action.icon} size={24} color={colors.textInverse} />
        <Text
          variant="caption"
          color={colors.textInverse}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {action.label}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/**
 * Reveals an action `{label, icon, tone}` under its content, and runs it on release past the threshold.
 * `renderContent` receives a press handler that ignores the release of a swipe.
 */
export function SwipeableRow({
  rightSwipeAction,
  leftSwipeAction,
  onSwipeRight,
  onSwipeLeft,
  onPress,
  onTouchChange,
  renderContent,
  testID,
  style,
}) {
  const offset = useSharedValue(0);
  const hasSwipedRef = useRef(false);
  const isTouchedRef = useRef(false);
  const canSwipeRight = Boolean(rightSwipeAction);

  function handleBegin() {
    hasSwipedRef.current = false;
    isTouchedRef.current = true;
    onTouchChange(true);
  }

  function handleFinalize() {
    if (isTouchedRef.current) {
      isTouchedRef.current = false;
      onTouchChange(false);
    }
  }

  // A gesture whose row unmounts under the finger never reports its end.
  const handleUnmount = useEffectEvent(handleFinalize);
  useEffect(() => () => handleUnmount(), []);

  function handleActivate() {
    hasSwipedRef.current = true;
  }

  function handleRelease(distance) {
    if (distance >= SWIPE_THRESHOLD && canSwipeRight) {
      onSwipeRight();
    } else if (distance <= -SWIPE_THRESHOLD) {
      onSwipeLeft();
    }
  }

  function handlePress() {
    if (!hasSwipedRef.current) {
      onPress();
    }
    hasSwipedRef.current = false;
  }

  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: () => scheduleOnRN(handleBegin),
    onActivate: () => scheduleOnRN(handleActivate),
    onUpdate: ({ translationX }) => {
      const isResisted = translationX > 0 && !canSwipeRight;
      offset.value = isResisted ? translationX * RESISTANCE : translationX;
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled) {
        scheduleOnRN(handleRelease, translationX);
      }
    },
    onFinalize: () => {
      offset.value = withTiming(0, { duration: RETURN_DURATION_MS });
      scheduleOnRN(handleFinalize);
    },
  });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  return (
    <View style={style}>
      {rightSwipeAction && (
        <ActionBackground
          action={rightSwipeAction}
          direction={1}
          offset={offset}
        />
      )}
      <ActionBackground
        action={leftSwipeAction}
        direction={-1}
        offset={offset}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={contentStyle}>
          {renderContent(handlePress)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  trailingBackground: { alignItems: 'flex-end' },
  action: {
    minWidth: SWIPE_THRESHOLD,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
