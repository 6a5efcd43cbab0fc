import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { DividedList } from './DividedList';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

export function SettingsGroup({ title, footer, children }) {
  return (
    <View style={styles.group}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
      {footer ? (
        <Text
          variant="caption"
          color={colors.textSecondary}
          style={styles.footer}
        >
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 2 },
  footer: { paddingHorizontal: spacing.xs },
});
