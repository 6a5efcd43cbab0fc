import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** The text button at the end of a banner or toast, in that surface's `color`. */
export function InlineAction({ label, color, onPress }) {
  return (
    <Pressable onPress={onPress} style={styles.action}>
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { textAlign: 'center', textDecorationLine: 'underline' },
});
