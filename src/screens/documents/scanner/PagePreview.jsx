import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useDevice } from '../../../contexts/RuntimeContext';
import { colors, radii, spacing } from '../../../theme';

const SWIPE_DISTANCE = 48;

/** The page as it will be uploaded. A swipe calls `onTurn` with 1 for the next page or -1 for the previous. */
export function PagePreview({ page, label, isPending, onTurn }) {
  const { ImageView } = useDevice();
  const gesture = usePanGesture({
    testID: 'page-swipe',
    runOnJS: true,
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onTurn(-Math.sign(translationX));
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.preview}>
        <ImageView
          fileName={page.output.fileName}
          resizeMode="contain"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
        {isPending && (
          <View style={styles.progress}>
            <ActivityIndicator
              aria-label="Updating page"
              color={colors.textInverse}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  progress: {
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.canvasControl,
  },
});
