import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDevice } from '../../../contexts/RuntimeContext';
import { colors, radii, spacing } from '../../../theme';
import { MIN_ZOOM } from '../viewer/zoom';
import { ZoomableView } from '../viewer/ZoomableView';

/** The page as it will be uploaded, zoomable so that its legibility can be checked. */
export function PagePreview({ page, label, isPending, onSwipe }) {
  const { ImageView } = useDevice();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  return (
    <View style={styles.preview}>
      <ZoomableView zoom={zoom} onZoomChange={setZoom} onSwipe={onSwipe}>
        <ImageView
          fileName={page.output.fileName}
          resizeMode="contain"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
      {isPending && (
        <View style={styles.overlay}>
          <View style={styles.progress}>
            <ActivityIndicator
              aria-label="Updating page"
              color={colors.textInverse}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: {
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.canvasControl,
  },
});
