import { StyleSheet, View } from 'react-native';

import { Card, Icon, Pill, Pressable, Text } from '../../components/common';
import { colors, spacing } from '../../theme';

/** `leading` and `trailing` are separate controls beside the one that opens the view. */
export function ViewCard({
  name,
  summary,
  isActive,
  isDefault,
  leading,
  trailing,
  onPress,
  style,
}) {
  return (
    <Card style={[styles.card, isActive && styles.activeCard, style]}>
      {leading}
      <Pressable
        onPress={onPress}
        style={[styles.content, !leading && styles.fullContent]}
      >
        <View style={styles.text}>
          <View style={styles.title}>
            <Text variant="rowTitle" style={styles.name}>
              {name}
            </Text>
            {isDefault && <Pill label="Default" icon="star" tone="primary" />}
          </View>
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={2}
          >
            {summary}
          </Text>
        </View>
        {isActive && (
          <View accessible role="img" aria-label="Current view">
            <Icon name="check-circle" size={22} color={colors.primary} />
          </View>
        )}
      </Pressable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    borderWidth: 1,
  },
  activeCard: { borderColor: colors.primary },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.card,
  },
  fullContent: { paddingHorizontal: spacing.card },
  text: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
