import { StyleSheet, View } from 'react-native';
import { CodeField as ConfirmationCodeField } from 'react-native-confirmation-code-field';
import {
  COMPACT_MAX_FONT_SCALE,
  colors,
  fonts,
  radii,
  spacing,
} from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export const CODE_LENGTH = 6;

// The library's default maxLength of CODE_LENGTH would cut "123 456" before its space is removed.
const MAX_PASTE_LENGTH = 200;

/** Six digit cells. Non-digits are dropped, and `onComplete(code)` fires on the sixth digit. */
export function CodeField({
  label = 'Sign-in code',
  value,
  onChangeText,
  onComplete,
  error,
  disabled = false,
  ...inputProps
}) {
  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === CODE_LENGTH) {
      onComplete?.(code);
    }
  }

  function renderCell({ index, symbol, isFocused }) {
    return (
      <View
        key={index}
        aria-hidden
        style={[
          styles.cell,
          Boolean(error) && styles.invalidCell,
          isFocused && styles.focusedCell,
          disabled && styles.disabledCell,
        ]}
      >
        <Text
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.digit}
        >
          {symbol}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <ConfirmationCodeField
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        editable={!disabled}
        // iOS offers Paste only while the caret is visible.
        caretHidden={value !== ''}
        inputMode="numeric"
        autoComplete="one-time-code"
        renderCell={renderCell}
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { gap: 6 },
  hiddenInput: { color: colors.transparent },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.codeCell,
    backgroundColor: colors.field,
  },
  focusedCell: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: colors.error },
  disabledCell: { borderColor: colors.divider, backgroundColor: colors.page },
  digit: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
});
