import { StyleSheet } from 'react-native';
import { colors, radii, sizes, tones } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const VARIANTS = {
  plain: { foreground: colors.text, background: colors.transparent },
  tinted: tones.primary,
  gradient: { foreground: colors.textInverse, background: colors.primary },
  canvas: { foreground: colors.textInverse, background: colors.canvasControl },
};

/** A round button whose `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 24,
  disabled = false,
  style,
  ...props
}) {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: background },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'gradient' && <Gradient style={StyleSheet.absoluteFill} />}
      <Icon name={icon} size={size} color={color ?? foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.4 },
});
