import { Text as NativeText } from 'react-native';
import { colors, typography } from '../../theme';

/** Text in a `variant` of the theme's `typography`. */
export function Text({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...props
}) {
  return (
    <NativeText
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
