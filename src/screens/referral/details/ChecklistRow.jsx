import { StyleSheet } from 'react-native';

import { Icon, Pressable, Text } from '../../../components/common';
import { CHECKLIST_ITEMS, CHECKLIST_STATES } from '../../../constants/labels';
import { colors, spacing, tones } from '../../../theme';
import { formatItemState } from './checklistText';

export function ChecklistRow({ item, onPress }) {
  const { label } = CHECKLIST_ITEMS[item.key];
  const { icon, tone } = CHECKLIST_STATES[item.state];
  const { foreground } = tones[tone];
  const stateText = formatItemState(item);
  return (
    <Pressable
      aria-label={`${label}, ${stateText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="caption"
        color={item.state === 'missing' ? foreground : colors.textSecondary}
        align="right"
        style={styles.state}
      >
        {stateText}
      </Text>
      <Icon name="chevron-right" size={18} color={colors.fieldBorder} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  state: { maxWidth: '35%' },
});
