import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** The layout of settings, option and action rows. It has no horizontal padding. */
export function ListRow({
  label,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  labelColor = colors.text,
  onPress,
  disabled = false,
  disabledReason,
  ...props
}) {
  const caption = (disabled && disabledReason) || subtitle;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={disabled ? 'neutral' : tone} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={disabled ? colors.textSecondary : labelColor}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color={colors.textSecondary}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...props}>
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
