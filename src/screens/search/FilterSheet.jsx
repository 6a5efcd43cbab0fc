import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '../../components/common';
import { spacing } from '../../theme';

/** A sheet whose changes apply at once, with Reset and Done. */
export function FilterSheet({ onReset, onClose, ...sheetProps }) {
  const footer = (
    <View style={styles.footer}>
      <Button
        label="Reset"
        variant="tinted"
        onPress={onReset}
        style={styles.button}
      />
      <Button label="Done" onPress={onClose} style={styles.button} />
    </View>
  );
  return <Sheet onClose={onClose} footer={footer} {...sheetProps} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
