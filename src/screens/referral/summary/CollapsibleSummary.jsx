import { useEffect, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, spacing } from '../../../theme';

const DURATION_MS = 220;
/** With large text the summary scrolls by itself, so that the tabs stay on the screen. */
const MAX_WINDOW_FRACTION = 0.5;

/** Slides `children` up under the header, then unmounts them. `height` is the last one reported. */
export function CollapsibleSummary({
  isCollapsed,
  height,
  onHeightChange,
  children,
}) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const [isHidden, setIsHidden] = useState(isCollapsed);
  const progress = useSharedValue(isCollapsed ? 1 : 0);

  useEffect(() => {
    progress.value = withTiming(
      isCollapsed ? 1 : 0,
      { duration: DURATION_MS },
      isFinished => scheduleOnRN(setIsHidden, isFinished && isCollapsed),
    );
  }, [isCollapsed, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    marginTop: -height * progress.value,
    opacity: 1 - progress.value,
  }));

  return (
    <View aria-hidden={isCollapsed} style={styles.clip}>
      <Animated.View style={animatedStyle}>
        {!(isCollapsed && isHidden) && (
          <ScrollView
            bounces={false}
            style={{ maxHeight }}
            contentContainerStyle={styles.content}
            onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', backgroundColor: colors.surface },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
