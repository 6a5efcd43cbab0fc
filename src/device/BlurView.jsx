import { BlurView as NativeBlurView } from '@react-native-community/blur';
import { colors } from '../theme';

export function BlurView({ style }) {
  return (
    <NativeBlurView
      blurType="xlight"
      blurAmount={32}
      reducedTransparencyFallbackColor={colors.surface}
      style={style}
    />
  );
}
