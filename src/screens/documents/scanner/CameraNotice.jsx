import { ScrollView, StyleSheet } from 'react-native';

import { Button, IconTile, Text } from '../../../components/common';
import { colors, spacing } from '../../../theme';

/** Replaces the camera when it cannot be shown. `action` holds the props of one Button. */
export function CameraNotice({ title, message, action }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile icon="camera-off-outline" tone="primary" size={60} />
      <Text
        role="heading"
        variant="title"
        color={colors.textInverse}
        align="center"
      >
        {title}
      </Text>
      <Text color={colors.textInverse} align="center" style={styles.message}>
        {message}
      </Text>
      <Button variant="inverse" style={styles.action} {...action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: { maxWidth: 300, opacity: 0.8 },
  action: { minWidth: 200, marginTop: spacing.sm },
});
