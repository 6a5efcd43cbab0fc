import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../theme';

const PALETTES = {
  ...tones,
  canvas: { foreground: colors.textInverse, background: colors.inverseMuted },
};

/** `progress` is a ratio from 0 to 1. The `canvas` tone is for a black screen. */
export function ProgressBar({ progress, label, tone = 'primary', style }) {
  const { foreground, background } = PALETTES[tone];
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: background }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
