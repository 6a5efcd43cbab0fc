import { AppState } from 'react-native';

import { yieldToEventLoop } from '../../src/utils/yieldToEventLoop';

// Fake timers that are never advanced behave as Android's do in the background.
beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('waits for a timer in the foreground', () => {
  yieldToEventLoop();

  expect(jest.getTimerCount()).toBe(1);
});

test('resolves without a timer in the background', async () => {
  AppState.currentState = 'background';

  await expect(yieldToEventLoop()).resolves.toBeUndefined();
});

test('resolves when the app leaves the foreground during the wait', async () => {
  const wait = yieldToEventLoop();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange('background');

  await expect(wait).resolves.toBeUndefined();
});
