import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** A labeled input. A `multiline` field with `maxLength` shows a character counter. */
export function Field({
  label,
  value,
  icon,
  hint,
  error,
  multiline = false,
  maxLength,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const hasCounter = multiline && maxLength !== undefined;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {hasCounter && (
          <Text
            variant="caption"
            color={
              value.length >= maxLength ? colors.error : colors.textSecondary
            }
          >
            {`${formatNumber(value.length)} / ${formatNumber(maxLength)}`}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            color={isFocused ? colors.primary : colors.textSecondary}
            style={styles.icon}
          />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          maxLength={maxLength}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  focusedBox: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  invalidBox: { borderColor: colors.error },
  icon: { marginLeft: spacing.md },
  input: { flex: 1, minHeight: sizes.field - 2, paddingHorizontal: spacing.md },
  multilineInput: {
    minHeight: 88,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
