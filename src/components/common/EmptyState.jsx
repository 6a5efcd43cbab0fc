import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** `action` holds the props of one Button. */
export function EmptyState({ icon, tone, title, message, action, style }) {
  return (
    <Card style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View style={styles.text}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {message ? (
          <Text color={colors.textSecondary} align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.emptyState,
  },
  text: { width: '100%', maxWidth: 300, gap: 6 },
  action: { minWidth: 160, maxWidth: '100%' },
});
