import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, {
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { Text } from '../../../components/common';
import { COMPACT_MAX_FONT_SCALE, colors, spacing } from '../../../theme';
import {
  PageThumbnail,
  THUMBNAIL_SIZE,
  THUMBNAIL_STRIDE,
} from './PageThumbnail';

const MOVE_OFFSETS = { moveEarlier: -1, moveLater: 1 };
const DRAG_DELAY_MS = 250;
// The selected page keeps this many earlier pages in view.
const LEADING_PAGE_COUNT = 2;

function DraggablePage({
  page,
  index,
  pageCount,
  isSelected,
  onSelect,
  onMove,
}) {
  const startDrag = useReorderableDrag();
  const moveActions = [
    index > 0 && { name: 'moveEarlier', label: 'Move earlier' },
    index < pageCount - 1 && { name: 'moveLater', label: 'Move later' },
  ].filter(Boolean);

  return (
    <PageThumbnail
      role="tab"
      aria-selected={isSelected}
      page={page}
      index={index}
      isSelected={isSelected}
      onPress={() => onSelect(page)}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onMove({ from: index, to: index + MOVE_OFFSETS[actionName] })
      }
    />
  );
}

export function ReorderableStrip({ pages, selectedIndex, onSelect, onMove }) {
  const listRef = useRef(null);

  function scrollToPage(index) {
    listRef.current?.scrollToOffset({
      offset: Math.max(index - LEADING_PAGE_COUNT, 0) * THUMBNAIL_STRIDE,
    });
  }

  useEffect(() => scrollToPage(selectedIndex), [selectedIndex]);

  return (
    <View style={styles.strip}>
      <View role="tablist" aria-label="Pages" style={styles.list}>
        <ReorderableList
          ref={listRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          data={pages}
          initialNumToRender={pages.length}
          keyExtractor={page => page.id}
          onReorder={onMove}
          onContentSizeChange={() => scrollToPage(selectedIndex)}
          renderItem={({ item: page, index }) => (
            <DraggablePage
              page={page}
              index={index}
              pageCount={pages.length}
              isSelected={index === selectedIndex}
              onSelect={onSelect}
              onMove={onMove}
            />
          )}
          contentContainerStyle={styles.content}
        />
      </View>
      {pages.length > 1 && (
        <Text
          variant="caption"
          color={colors.textInverse}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.hint}
        >
          Hold and drag a page to reorder
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  list: { height: THUMBNAIL_SIZE.height + spacing.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  hint: { opacity: 0.75 },
});
