import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Text } from './Text';

export function SectionLabel({ style, children }) {
  return (
    <Text
      role="heading"
      variant="sectionLabel"
      color={colors.textSecondary}
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
