import { act, render } from '@testing-library/react-native';
import {
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';

import { SwipeableRow } from '../../../src/components/referralList/SwipeableRow';

// fireGestureHandler always completes a gesture, so these tests call its callbacks.
jest.mock('react-native-gesture-handler', () => {
  const gestureHandler = jest.requireActual('react-native-gesture-handler');
  return {
    ...gestureHandler,
    usePanGesture: jest.fn(gestureHandler.usePanGesture),
  };
});

function renderRow() {
  const onTouchChange = jest.fn();
  const { unmount } = render(
    <SwipeableRow
      leftSwipeAction={{
        label: 'More',
        icon: 'dots-horizontal',
        tone: 'neutral',
      }}
      onTouchChange={onTouchChange}
      renderContent={() => null}
    />,
    { wrapper: GestureHandlerRootView },
  );
  const [{ onBegin }] = usePanGesture.mock.lastCall;
  return {
    onTouchChange,
    unmount,
    beginTouch: () => act(async () => onBegin()),
  };
}

test('a row that unmounts under the finger ends its touch', async () => {
  const { onTouchChange, unmount, beginTouch } = renderRow();
  await beginTouch();

  unmount();

  expect(onTouchChange.mock.calls).toEqual([[true], [false]]);
});

test("an untouched row that unmounts does not end another row's touch", () => {
  const { onTouchChange, unmount } = renderRow();

  unmount();

  expect(onTouchChange).not.toHaveBeenCalled();
});
