import { StyleSheet, View } from 'react-native';

import { colors } from '../../../theme';
import { CornerMark, CORNERS } from './CornerMark';
import { FittedFrame } from './FittedFrame';

const LETTER_SIZE = { width: 8.5, height: 11 };
const GUIDE_INSET = 16;

/** The outline of a letter page above the camera. The photo is not cropped to it. */
export function PageGuide() {
  return (
    <View style={styles.overlay}>
      <FittedFrame
        contentSize={LETTER_SIZE}
        inset={GUIDE_INSET}
        renderContent={size => (
          <View style={[styles.outline, size]}>
            {CORNERS.map(edges => (
              <CornerMark key={edges.join()} edges={edges} />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps reach the camera, which focuses on them.
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  outline: { borderWidth: 1, borderColor: colors.inverseMuted },
});
