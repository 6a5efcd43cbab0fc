import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** `role` is "radio", "checkbox" or "button". `hasMenu` adds a chevron and implies "button". */
export function FilterChip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  role = hasMenu ? 'button' : 'radio',
  disabled = false,
  ...props
}) {
  const maxWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const color = isSelected ? colors.textInverse : colors.text;
  const Surface = isSelected ? Gradient : View;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      style={[styles.target, { maxWidth }, disabled && styles.disabled]}
      {...props}
    >
      <Surface
        style={[styles.chip, isSelected ? styles.selected : styles.unselected]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  disabled: { opacity: 0.5 },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { paddingHorizontal: spacing.card },
  unselected: {
    // The border replaces 1 dp of padding, so selection does not change the width.
    paddingHorizontal: spacing.card - 1,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
