import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../../components/common';
import { REFERRAL_STATUSES } from '../../../constants/labels';
import { colors, radii, spacing, tones } from '../../../theme';
import { buildSteps } from './buildSteps';

/** The window width, at normal text size, from which all five labels fit. */
const MIN_LABELED_WIDTH = 350;
const MARKER_SIZE = 20;

const MARKERS = {
  complete: { icon: 'check-bold', fill: colors.surface, color: colors.primary },
  active: { icon: 'circle', fill: colors.lantern, color: colors.gradientStart },
  paused: { icon: 'pause', fill: colors.lantern, color: colors.gradientStart },
  stopped: {
    icon: 'close-thick',
    fill: tones.error.background,
    color: tones.error.foreground,
  },
  upcoming: { fill: colors.inverseMuted },
};

/** Half of the line that leads to `step`. It is invisible before the first step and after the last. */
function Connector({ step }) {
  const color =
    step?.state === 'upcoming' ? colors.inverseMuted : colors.surface;
  return (
    <View style={[styles.connector, step && { backgroundColor: color }]} />
  );
}

function Marker({ state }) {
  const { icon, fill, color } = MARKERS[state];
  return (
    <View style={[styles.marker, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
    </View>
  );
}

export function StatusStepper({ status }) {
  const { width, fontScale } = useWindowDimensions();
  const hasAllLabels = width / fontScale >= MIN_LABELED_WIDTH;
  const steps = buildSteps(status);
  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${REFERRAL_STATUSES[status].label}`}
      style={styles.stepper}
    >
      {steps.map((step, index) => (
        <View key={step.label} style={styles.step}>
          <View style={styles.track}>
            <Connector step={index > 0 ? step : undefined} />
            <Marker state={step.state} />
            <Connector step={steps[index + 1]} />
          </View>
          {(hasAllLabels || step.isCurrent) && (
            <Text variant="badge" color={colors.textInverse} align="center">
              {step.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  step: { flexGrow: 1, minWidth: MARKER_SIZE, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
