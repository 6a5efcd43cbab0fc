import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme';

const FIELD_LABEL_HEIGHT = 32;

/** The scrolling part of a sheet. It scrolls to the focused field when the keyboard shrinks it. */
export function SheetBody({ children }) {
  const scrollHandlers = useScrollHandlers();
  const scrollViewRef = scrollHandlers.ref;
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, y - FIELD_LABEL_HEIGHT),
          }),
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  // ActionSheet shares its pan gesture through `simultaneousHandlers`, a prop
  // that gesture-handler 3 reads only on LegacyScrollView.
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </LegacyScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
});
