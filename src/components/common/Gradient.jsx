import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';

const BRAND_STOPS = [colors.gradientStart, colors.gradientEnd];

/** A View filled with a left-to-right gradient, clipped to its border radius. */
export function Gradient({
  stops = BRAND_STOPS,
  isDiagonal = false,
  style,
  children,
  ...props
}) {
  const gradientId = useId();
  return (
    <View
      style={[styles.container, { backgroundColor: stops[0] }, style]}
      {...props}
    >
      <View aria-hidden style={styles.fill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              x1={0}
              y1={0}
              x2={1}
              y2={isDiagonal ? 1 : 0}
            >
              {stops.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (stops.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
