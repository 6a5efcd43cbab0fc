import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Icon, Pressable, Text } from '../../components/common';
import { colors, spacing, tones } from '../../theme';

const BAR_HEIGHT = 8;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

/** One bar of a horizontal chart under its text equivalent. `ratio` is its length, from 0 to 1. */
export function BarRow({
  label,
  value,
  caption,
  ratio,
  tone = 'primary',
  onPress,
}) {
  const accessibleName = [label, value, caption].filter(Boolean).join(', ');
  const content = (
    <View style={styles.content}>
      <View style={styles.labels}>
        <View style={styles.label}>
          <Text variant="bodyStrong">{label}</Text>
          {caption ? (
            <Text variant="caption" color={colors.textSecondary}>
              {caption}
            </Text>
          ) : null}
        </View>
        <Text variant="rowTitle">{value}</Text>
      </View>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.page} />
        <Rect
          {...BAR_SHAPE}
          width={`${ratio * 100}%`}
          fill={tones[tone].foreground}
        />
      </Svg>
    </View>
  );

  return onPress ? (
    <Pressable aria-label={accessibleName} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color={colors.fieldBorder} />
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={accessibleName} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
