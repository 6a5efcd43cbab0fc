import { useEffect, useRef } from 'react';

const TOP_THRESHOLD = 24;

/**
 * FlashList keeps the visible items in position when an item is prepended, which hides that item.
 * Returns the list's `ref` and `onScroll`, which reveal it for someone who is at the top.
 */
export function useNewestItemInView(newestItemKey) {
  const listRef = useRef(null);
  const isAtTopRef = useRef(true);

  useEffect(() => {
    if (isAtTopRef.current) {
      listRef.current?.scrollToIndex({ index: 0, viewOffset: -TOP_THRESHOLD });
    }
  }, [newestItemKey]);

  function handleScroll({ nativeEvent }) {
    isAtTopRef.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
  }

  return { ref: listRef, onScroll: handleScroll };
}
