import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../theme';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlocks together and presents them as one progress indicator. */
export function Skeleton({ label = 'Loading', style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.55, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
});
