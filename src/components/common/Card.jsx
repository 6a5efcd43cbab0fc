import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Pressable } from './Pressable';

/** A white surface. With `onPress`, the whole card is one button. */
export function Card({ onPress, style, ...props }) {
  if (onPress) {
    return (
      <Pressable
        onPress={onPress}
        style={[styles.card, style]}
        pressedStyle={styles.pressed}
        {...props}
      />
    );
  }
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.primaryTint },
});
