import { useCallback, useState } from 'react';

const COLLAPSE_OFFSET = 24;

/** `isScrolled` turns true when `tab` scrolls down, and false at its top or on another tab. */
export function useCollapseOnScroll(tab, summaryHeight) {
  const [scrolledTab, setScrolledTab] = useState(null);
  if (scrolledTab !== null && scrolledTab !== tab) {
    setScrolledTab(null);
  }

  const handleScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // Collapsing enlarges the viewport. Content that then fits would return to offset 0 and expand it again.
      const overflowHeight = contentSize.height - layoutMeasurement.height;
      const canCollapse = overflowHeight > summaryHeight + COLLAPSE_OFFSET;
      if (contentOffset.y <= 0) {
        setScrolledTab(null);
      } else if (contentOffset.y > COLLAPSE_OFFSET && canCollapse) {
        setScrolledTab(tab);
      }
    },
    [summaryHeight, tab],
  );

  return { isScrolled: scrolledTab === tab, handleScroll };
}
