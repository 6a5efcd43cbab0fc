import { StyleSheet, View } from 'react-native';

export function BlurView({ style }) {
  return <View testID="blur-view" style={[styles.blur, style]} />;
}

const styles = StyleSheet.create({
  blur: {
    backdropFilter: 'blur(32px)',
    backgroundColor: 'rgba(255, 255, 255, 0.6)',
  },
});
