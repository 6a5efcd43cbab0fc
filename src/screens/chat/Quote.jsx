import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { colors, radii, spacing } from '../../theme';

/** An excerpt of the message that is replied to. */
export function Quote({ title, text, lineCount = 2, style }) {
  return (
    <View style={[styles.quote, style]}>
      <View style={styles.edge} />
      <View style={styles.text}>
        <Text variant="label" color={colors.primary} numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={lineCount}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  edge: { width: spacing.xs, backgroundColor: colors.lantern },
  text: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
