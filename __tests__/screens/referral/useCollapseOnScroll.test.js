import { act, renderHook } from '@testing-library/react-native';

import { useCollapseOnScroll } from '../../../src/screens/referral/summary/useCollapseOnScroll';

const SUMMARY_HEIGHT = 200;

function renderScrolled({ contentHeight }) {
  const hook = renderHook(tab => useCollapseOnScroll(tab, SUMMARY_HEIGHT), {
    initialProps: 'details',
  });
  const scrollTo = y =>
    act(() =>
      hook.result.current.handleScroll({
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: contentHeight },
          layoutMeasurement: { height: 500 },
        },
      }),
    );
  scrollTo(100);
  return { ...hook, scrollTo };
}

test('collapses when long content scrolls', () => {
  const { result } = renderScrolled({ contentHeight: 1500 });

  expect(result.current.isScrolled).toBe(true);
});

test('stays expanded when the content would fit after collapsing', () => {
  const { result } = renderScrolled({ contentHeight: 650 });

  expect(result.current.isScrolled).toBe(false);
});

test('expands at the top', () => {
  const { result, scrollTo } = renderScrolled({ contentHeight: 1500 });

  scrollTo(0);

  expect(result.current.isScrolled).toBe(false);
});

test('expands on returning from another tab', () => {
  const { result, rerender } = renderScrolled({ contentHeight: 1500 });

  rerender('flags');
  rerender('details');

  expect(result.current.isScrolled).toBe(false);
});
