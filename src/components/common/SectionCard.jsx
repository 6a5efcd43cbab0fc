import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { Text } from './Text';

/** A titled card. `isDivided` draws a divider between children, for rows. */
export function SectionCard({
  title,
  icon,
  trailing,
  isDivided = false,
  style,
  children,
}) {
  return (
    <Card style={[isDivided && styles.dividedCard, style]}>
      <View style={styles.header}>
        {icon && <Icon name={icon} size={18} color={colors.primary} />}
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {isDivided ? (
        <DividedList>{children}</DividedList>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dividedCard: { paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, marginTop: spacing.sm },
});
