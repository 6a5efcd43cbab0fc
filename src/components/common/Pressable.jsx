import { Pressable as NativePressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme';

/** The base of every control: a button role, a minimum target size and pressed feedback. */
export function Pressable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
