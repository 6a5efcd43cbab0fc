import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize } from '../../../utils/cropGeometry';

/** Fills the free space, and centers `renderContent(size)` at the largest size in the proportions of `contentSize`. */
export function FittedFrame({ contentSize, inset = 0, renderContent }) {
  const [bounds, setBounds] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setBounds({
      width: Math.max(layout.width - 2 * inset, 1),
      height: Math.max(layout.height - 2 * inset, 1),
    });
  }

  return (
    <View testID="fitted-frame" style={styles.frame} onLayout={handleLayout}>
      {bounds && renderContent(fitSize(contentSize, bounds))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
