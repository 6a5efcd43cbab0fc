import { act, renderHook } from '@testing-library/react-native';

import {
  RELEASE_DELAY_MS,
  useHeldWhileTouched,
} from '../../../src/components/referralList/useHeldWhileTouched';

let hook;

beforeEach(() => {
  jest.useFakeTimers();
  hook = renderHook(useHeldWhileTouched, { initialProps: 'before' });
  act(() => hook.result.current[1](true));
  hook.rerender('after');
});

test('holds the value during a touch', () => {
  expect(hook.result.current[0]).toBe('before');
});

test('returns the latest value after the touch', () => {
  act(() => hook.result.current[1](false));
  act(() => jest.advanceTimersByTime(RELEASE_DELAY_MS));

  expect(hook.result.current[0]).toBe('after');
});
