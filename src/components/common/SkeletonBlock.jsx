import { View } from 'react-native';
import { colors, radii } from '../../theme';

/** One gray shape inside a Skeleton. */
export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.small,
  style,
}) {
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.divider,
        },
        style,
      ]}
    />
  );
}
