import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { InlineAction } from './InlineAction';
import { SEVERITIES } from './severities';
import { Text } from './Text';

/** A persistent notice: edge to edge under a header, or rounded among cards with `isInset`. */
export function Banner({
  message,
  title,
  severity = 'info',
  icon = SEVERITIES[severity].icon,
  action,
  isInset = false,
  style,
}) {
  const { foreground, background } = tones[SEVERITIES[severity].tone];
  return (
    <View
      style={[
        styles.banner,
        isInset && styles.inset,
        { backgroundColor: background },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View
        accessible
        role={severity === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <InlineAction {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
  },
  inset: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  text: { flex: 1, paddingVertical: 10 },
});
