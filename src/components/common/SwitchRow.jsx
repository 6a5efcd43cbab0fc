import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../theme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** The whole row is one switch, so that its label is part of the touch target. */
export function SwitchRow({
  label,
  value,
  onValueChange,
  disabled = false,
  ...props
}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            disabled && styles.disabledTrack,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
