import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { colors, typography } from '../../theme';

/** Text in a `variant` of the theme's `typography`. */
export function Text({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...props
}) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
