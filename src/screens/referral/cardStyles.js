import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const cardStyles = StyleSheet.create({
  stack: { gap: spacing.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
