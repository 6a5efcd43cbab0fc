import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Pressable, Text } from '../../../components/common';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../../theme';
import { JumpToPageDialog } from './JumpToPageDialog';
import { clampZoom, MAX_ZOOM, MIN_ZOOM } from './zoom';

/** The buttons for what swiping and pinching do, around the page pill. */
export function PageControls({
  pageNumber,
  pageCount,
  zoom,
  onPageChange,
  onZoomChange,
}) {
  const [isJumpVisible, setIsJumpVisible] = useState(false);
  const pageText = `${pageNumber} of ${pageCount}`;
  const hasSeveralPages = pageCount > 1;

  return (
    <View style={styles.bar}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        variant="canvas"
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoomChange(clampZoom(zoom - 1))}
      />
      <View style={styles.pill}>
        {hasSeveralPages && (
          <IconButton
            icon="chevron-left"
            label="Previous page"
            color={colors.textInverse}
            disabled={pageNumber === 1}
            onPress={() => onPageChange(pageNumber - 1)}
          />
        )}
        <Pressable
          aria-label={`Page ${pageText}`}
          accessibilityHint={hasSeveralPages ? 'Go to a page' : undefined}
          disabled={!hasSeveralPages}
          onPress={() => setIsJumpVisible(true)}
          style={styles.pageButton}
        >
          <Text
            variant="bodyStrong"
            color={colors.textInverse}
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {pageText}
          </Text>
        </Pressable>
        {hasSeveralPages && (
          <IconButton
            icon="chevron-right"
            label="Next page"
            color={colors.textInverse}
            disabled={pageNumber === pageCount}
            onPress={() => onPageChange(pageNumber + 1)}
          />
        )}
      </View>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        variant="canvas"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(clampZoom(zoom + 1))}
      />
      {isJumpVisible && (
        <JumpToPageDialog
          pageCount={pageCount}
          onJump={onPageChange}
          onClose={() => setIsJumpVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.canvasControl,
  },
  pageButton: { flexShrink: 1, minWidth: 84, justifyContent: 'center' },
});
