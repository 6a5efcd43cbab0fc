import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { colors } from '../../theme';
import { Gradient } from './Gradient';

const CORNER_RADIUS_RATIO = 22 / 96;

/** The Porchlight mark. The paths match assets/logo.svg. */
export function Logo({ size = 72 }) {
  const glowId = useId();
  return (
    <Gradient
      aria-hidden
      isDiagonal
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
      }}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={glowId}>
            <Stop
              offset={0.2}
              stopColor={colors.lanternGlow}
              stopOpacity={0.6}
            />
            <Stop offset={1} stopColor={colors.lanternGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={48} cy={53} r={36} fill={`url(#${glowId})`} />
        <Path d="M33 39h30l-4.5 30h-21z" fill={colors.lantern} />
        <Path
          d="M48 45c3.5 4.5 6 7.7 6 11.5a6 6 0 0 1-12 0c0-3.8 2.5-7 6-11.5z"
          fill={colors.surface}
        />
        <Path d="M28 38l20-13 20 13z" fill={colors.surface} />
        <Path
          d="M28 38l20-13 20 13zM33 39l4.5 31M63 39l-4.5 31M35 70h26M43 74h10M48 24a4.5 4.5 0 1 1 0-9a4.5 4.5 0 1 1 0 9"
          fill="none"
          stroke={colors.surface}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Gradient>
  );
}
