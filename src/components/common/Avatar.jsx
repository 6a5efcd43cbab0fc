import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../theme';
import { formatInitials } from '../../utils/formatName';
import { Text } from './Text';

const FONT_SIZE_RATIO = 0.35;

/** A decorative circle with `initials`, which default to those of `name`. */
export function Avatar({
  name,
  initials = formatInitials(name),
  tone = 'primary',
  size = 44,
  style,
}) {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
        style,
      ]}
    >
      <Text
        variant="header"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
