import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** FilterChips in one scrolling line with its own gutter, or on several lines with `isWrapping`. */
export function ChipRow({ label, isWrapping = false, style, children }) {
  const groupProps = { role: 'group', 'aria-label': label };
  if (isWrapping) {
    return (
      <View {...groupProps} style={[styles.wrapping, style]}>
        {children}
      </View>
    );
  }
  return (
    <View {...groupProps} style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolling}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolling: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
});
