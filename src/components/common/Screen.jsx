import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';

/**
 * The root of a screen. Headers and the tab bar pad their own insets, so
 * `edges` lists only the vertical edges ("top", "bottom") that nothing else covers.
 */
export function Screen({ edges = [], style, children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, insetStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
