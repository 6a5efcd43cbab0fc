import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_MAX_FONT_SCALE,
  colors,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { AuthBackground } from './AuthBackground';
import { Logo } from './Logo';
import { Text } from './Text';

const COMPACT_WIDTH = 360;
// Space under the focused field for its error and the submit button.
const KEYBOARD_OFFSET = 120;

/** The logo, the app name and a card. `illustration` goes above the title and shrinks the logo. */
export function AuthLayout({ title, message, illustration, footer, children }) {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const hasSmallLogo = isCompact || Boolean(illustration);
  const insetStyle = {
    paddingTop: insets.top + spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
  };

  return (
    <AuthBackground>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, insetStyle]}
      >
        <View style={[styles.brand, hasSmallLogo && styles.smallBrand]}>
          <Logo size={hasSmallLogo ? 36 : 76} />
          <Text
            variant={hasSmallLogo ? 'title' : 'display'}
            color={colors.gradientStart}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Porchlight
          </Text>
        </View>
        <View style={[styles.card, isCompact && styles.compactCard]}>
          {illustration}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {message ? (
              <Text color={colors.textSecondary} align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
        {footer ? (
          <Text
            variant="caption"
            color={colors.textSecondary}
            align="center"
            style={styles.footer}
          >
            {footer}
          </Text>
        ) : null}
      </KeyboardAwareScrollView>
    </AuthBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  brand: { alignItems: 'center', gap: 10 },
  smallBrand: { flexDirection: 'row' },
  card: {
    ...shadows.raised,
    width: '100%',
    maxWidth: 440,
    gap: spacing.gutter,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  compactCard: { padding: spacing.lg },
  titles: { gap: 6, marginBottom: spacing.xs },
  footer: { maxWidth: 300 },
});
