import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short, non-interactive state label. */
export function Pill({ label, icon, tone = 'neutral', style, ...props }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: background }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
