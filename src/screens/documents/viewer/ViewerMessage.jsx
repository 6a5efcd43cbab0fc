import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '../../../components/common';
import { colors, radii, spacing } from '../../../theme';

/** A state that fills the black canvas. `action` holds the props of one Button. */
export function ViewerMessage({ icon, title, message, action, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={34} color={colors.textInverse} />
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text
          role="heading"
          variant="header"
          color={colors.textInverse}
          align="center"
        >
          {title}
        </Text>
        {message ? (
          <Text
            color={colors.textInverse}
            align="center"
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="inverse" style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
}

export function CorruptFileMessage() {
  return (
    <ViewerMessage
      icon="file-alert-outline"
      title="This file can't be opened"
      message="It's damaged or incomplete. Ask the sender for a new copy."
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.xl,
    paddingBottom: spacing.xl * 3,
  },
  iconTile: {
    padding: spacing.lg,
    borderRadius: radii.dialog,
    backgroundColor: colors.canvasSurface,
  },
  text: { maxWidth: 300, gap: 6 },
  message: { opacity: 0.75 },
  action: { minWidth: 160 },
});
