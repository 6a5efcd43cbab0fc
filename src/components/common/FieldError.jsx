import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without `message`. */
export function FieldError({ message, style }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color={colors.error} />
      <Text variant="caption" color={colors.error} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flexShrink: 1 },
});
