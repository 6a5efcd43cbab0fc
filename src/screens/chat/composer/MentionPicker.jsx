import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Avatar, Pressable, Text } from '../../../components/common';
import { USER_ROLES } from '../../../constants/labels';
import { colors, radii, shadows, spacing } from '../../../theme';

const MAX_WINDOW_FRACTION = 0.2;

export function MentionPicker({ members, onPick }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <View role="group" aria-label="Teammates to mention" style={styles.picker}>
      <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
        {members.map(member => (
          <Pressable
            key={member.id}
            onPress={() => onPick(member)}
            style={styles.row}
            pressedStyle={styles.pressedRow}
          >
            <Avatar name={member.displayName} size={32} />
            <View style={styles.text}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {member.displayName}
              </Text>
              <Text
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={1}
              >
                {`${USER_ROLES[member.role].label} · ${member.email}`}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...shadows.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  pressedRow: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
});
