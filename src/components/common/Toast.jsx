import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SEVERITIES } from './severities';
import { Text } from './Text';

const SLIDE_DISTANCE = 180;

export function Toast({ title, message, severity = 'info', onDismiss }) {
  const insets = useSafeAreaInsets();
  const { icon, tone } = SEVERITIES[severity];
  const { foreground, background } = tones[tone];
  // Under the header, so that Back stays reachable right after a save.
  const top = insets.top + sizes.header + spacing.sm;
  const offset = useSharedValue(-SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  useEffect(() => {
    offset.value = withTiming(0, { duration: 220 });
  }, [offset]);

  return (
    <Animated.View
      style={[styles.toast, { top, backgroundColor: background }, slideStyle]}
    >
      <View style={[styles.disc, { backgroundColor: foreground }]}>
        <Icon name={icon} size={18} color={colors.textInverse} />
      </View>
      <View accessible role="alert" style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'bodyStrong'}>{message}</Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        size={18}
        color={foreground}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.raised,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.toast,
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
});
