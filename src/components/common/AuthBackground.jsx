import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { authColors } from '../../theme';
import { Gradient } from './Gradient';

function FadingCircle({ color, style }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.circle, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 2 2">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function AuthBackground({ children }) {
  return (
    <Gradient isDiagonal stops={authColors.gradient} style={styles.background}>
      <View style={styles.circles}>
        <FadingCircle
          color={authColors.rightCircle}
          style={styles.rightCircle}
        />
        <FadingCircle
          color={authColors.bottomCircle}
          style={styles.bottomCircle}
        />
      </View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  circles: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', width: 380, height: 380 },
  rightCircle: { top: '4%', right: -200 },
  bottomCircle: { bottom: -110, left: -150 },
});
