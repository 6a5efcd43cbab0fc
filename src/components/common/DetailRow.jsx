import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A label above its value. `onPress` makes the row a button with `actionIcon` at its end. */
export function DetailRow({
  label,
  value,
  caption,
  placeholder = 'Not provided',
  actionIcon = 'chevron-right',
  onPress,
  disabled = false,
  children,
  ...props
}) {
  const isEnabled = Boolean(onPress) && !disabled;
  const content = (
    <View style={styles.content}>
      <Text variant="caption" color={colors.textSecondary}>
        {label}
      </Text>
      {children ??
        (value ? (
          <Text
            variant="bodyStrong"
            color={isEnabled ? colors.primary : colors.text}
          >
            {value}
          </Text>
        ) : (
          <Text color={colors.textSecondary}>{placeholder}</Text>
        ))}
      {caption ? (
        <Text variant="caption" color={colors.textSecondary}>
          {caption}
        </Text>
      ) : null}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
      {...props}
    >
      {content}
      <Icon
        name={actionIcon}
        color={isEnabled ? colors.primary : colors.fieldBorder}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
});
