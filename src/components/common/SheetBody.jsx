import { StyleSheet } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme';

/** The scrolling part of a sheet. */
export function SheetBody({ children }) {
  const scrollHandlers = useScrollHandlers();
  // ActionSheet shares its pan gesture through `simultaneousHandlers`, a prop
  // that gesture-handler 3 reads only on LegacyScrollView.
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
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
