import { StyleSheet } from 'react-native';

import { Icon, Pressable, Text } from '../../../components/common';
import { COMPACT_MAX_FONT_SCALE, colors, spacing } from '../../../theme';

export function ToolButton({ icon, label, disabled, ...pressableProps }) {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={colors.textInverse} />
      <Text
        variant="caption"
        color={colors.textInverse}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.4 },
});
