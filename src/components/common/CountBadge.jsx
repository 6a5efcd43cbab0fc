import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, colors, radii, tones } from '../../theme';
import { formatBadgeCount } from '../../utils/formatNumber';
import { Text } from './Text';

const VARIANTS = {
  alert: { foreground: colors.textInverse, background: colors.destructive },
  primary: { foreground: colors.textInverse, background: colors.primary },
  neutral: tones.neutral,
};

/** Renders nothing when `count` is 0 or missing. */
export function CountBadge({ count, variant = 'alert', style }) {
  if (!count) {
    return null;
  }
  const { foreground, background } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      <Text
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
