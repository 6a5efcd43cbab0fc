import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  gradient: { foreground: colors.textInverse, background: colors.primary },
  tinted: tones.primary,
  inverse: { foreground: colors.primary, background: colors.surface },
  destructive: {
    foreground: colors.textInverse,
    background: colors.destructive,
  },
  destructiveTinted: tones.error,
  text: { foreground: colors.primary, background: colors.transparent },
};

function getPalette(variant, disabled) {
  if (!disabled) {
    return VARIANTS[variant];
  }
  return variant === 'text'
    ? { ...VARIANTS.text, foreground: colors.fieldBorder }
    : tones.neutral;
}

/** `disabledReason` is shown under the button while `disabled` is true. */
export function Button({
  label,
  icon,
  variant = 'gradient',
  isCompact = false,
  isPending = false,
  disabled = false,
  disabledReason,
  style,
  ...props
}) {
  const { foreground, background } = getPalette(variant, disabled);
  const visibleReason = disabled ? disabledReason : undefined;
  return (
    <View style={style}>
      <Pressable
        aria-label={label}
        aria-busy={isPending}
        accessibilityHint={visibleReason}
        disabled={disabled || isPending}
        style={[
          styles.button,
          isCompact && styles.compact,
          { backgroundColor: background },
        ]}
        {...props}
      >
        {variant === 'gradient' && !disabled && (
          <Gradient style={styles.gradient} />
        )}
        {isPending && <ActivityIndicator aria-hidden color={foreground} />}
        {!isPending && icon && (
          <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
        )}
        <Text
          variant={isCompact ? 'bodyStrong' : 'rowTitle'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
      {visibleReason ? (
        <Text
          variant="caption"
          color={
            variant === 'inverse' ? colors.textInverse : colors.textSecondary
          }
          align="center"
          style={styles.reason}
        >
          {visibleReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    gap: 6,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.control },
  label: { flexShrink: 1 },
  reason: { marginTop: 6 },
});
