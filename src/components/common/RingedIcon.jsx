import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import { Icon } from './Icon';

export function RingedIcon({ icon, tone = 'primary' }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.ring, { borderColor: background }]}>
      <View style={[styles.disc, { backgroundColor: background }]}>
        <Icon name={icon} size={38} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
