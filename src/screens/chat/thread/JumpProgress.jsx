import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/common';
import { colors, radii, shadows, spacing } from '../../../theme';

export function JumpProgress() {
  return (
    <View accessible role="status" style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label">Finding the message…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.raised,
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
