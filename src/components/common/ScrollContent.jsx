import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** A scrolling column of cards with the standard gutter and gap. */
export function ScrollContent({ contentContainerStyle, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
});
