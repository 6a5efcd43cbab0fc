import { useContext, useLayoutEffect, useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { colors, fonts } from '../../theme';

/** A borderless text input in the app's font. */
export function TextInput({ value, onChangeText, style, ...props }) {
  const maxFontScale = useContext(MaxFontScaleContext);
  // Inside a Portal, `value` arrives one commit after the keystroke. Rendering
  // typedText for that commit keeps the native input from resetting its cursor.
  const [typedText, setTypedText] = useState(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text) {
    setTypedText(text);
    onChangeText(text);
  }

  return (
    <NativeTextInput
      value={typedText ?? value}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={maxFontScale}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
