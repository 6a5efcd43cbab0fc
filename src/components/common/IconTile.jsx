import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import { Icon } from './Icon';

const CORNER_RADIUS_RATIO = 0.3;

export function IconTile({ icon, tone = 'primary', size = 40, style }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * CORNER_RADIUS_RATIO,
          backgroundColor: background,
        },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
