import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../theme';
import { IconTile } from './IconTile';
import { Portal } from './Portal';
import { Text } from './Text';

/** A centered dialog. `children` are its fields and buttons, stacked under the message. */
export function Dialog({
  visible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}) {
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  const insetStyle = {
    marginTop: insets.top + spacing.gutter,
    marginBottom: insets.bottom + spacing.gutter,
  };
  return (
    <Portal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={[styles.dialog, insetStyle]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && (
              <IconTile icon={icon} tone={tone} size={52} style={styles.icon} />
            )}
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {message ? (
              <Text color={colors.textSecondary} align="center">
                {message}
              </Text>
            ) : null}
            <View style={styles.controls}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    ...shadows.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xl },
  icon: { alignSelf: 'center', marginBottom: spacing.xs },
  controls: { gap: spacing.sm, marginTop: spacing.md },
});
