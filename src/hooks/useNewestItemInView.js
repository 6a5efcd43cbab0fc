import { useLayoutEffect, useRef, useState } from 'react';

const TOP_THRESHOLD = 24;

/**
 * FlashList keeps the visible items in position when an item is prepended, which hides that item.
 * Returns the list's `ref`, `data`, `keyExtractor` and `onScroll`, which let the item push the others
 * down for someone who is at the top. `items` and `keyExtractor` must be stable between renders.
 */
export function useNewestItemInView(items, keyExtractor) {
  const listRef = useRef(null);
  const isAtTopRef = useRef(true);
  const [data, setData] = useState(items);

  useLayoutEffect(() => {
    const firstKey = data.length > 0 ? keyExtractor(data[0]) : null;
    const isPrepended =
      items.findIndex(item => keyExtractor(item) === firstKey) > 0;
    if (isPrepended && isAtTopRef.current) {
      // FlashList does not correct the scroll offset for the render that follows this call.
      listRef.current?.prepareForLayoutAnimationRender();
    }
    setData(items);
  }, [items, data, keyExtractor]);

  function handleScroll({ nativeEvent }) {
    isAtTopRef.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
  }

  return { ref: listRef, data, keyExtractor, onScroll: handleScroll };
}
