import { startSessionTimers } from '../../../src/services/session/sessionTimers';
import { appStateChanged } from '../../../src/store/appStatusSlice';
import { lockedManually, selectIsLocked } from '../../../src/store/lockSlice';
import {
  selectExpiryWarning,
  selectSessionStatus,
} from '../../../src/store/session/sessionSlice';
import { createTestRuntime } from '../../support/createTestRuntime';

const MINUTE_MS = 60_000;

let runtime;
let stopTimers;

const getStatus = () => selectSessionStatus(runtime.store.getState());
const getWarning = () => selectExpiryWarning(runtime.store.getState());
const advanceMinutes = count => jest.advanceTimersByTime(count * MINUTE_MS);
const touchScreen = () => runtime.userActivity.emit('touch');
const setAppState = state => runtime.store.dispatch(appStateChanged(state));
/** Moves the wall clock without running timers, as sleep or the date setting does. */
const shiftClock = minutes =>
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

function stayActive(minutes) {
  for (let minute = 0; minute < minutes; minute += 1) {
    advanceMinutes(1);
    touchScreen();
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  stopTimers = startSessionTimers(runtime);
});

afterEach(() => stopTimers());

test.each([
  [29.9, 'active'],
  [30, 'expired'],
])('after %d idle minutes the session is %s', (minutes, expectedStatus) => {
  advanceMinutes(minutes);

  expect(getStatus()).toBe(expectedStatus);
});

test.each([
  [27.9, null],
  [28, 'idle'],
])('after %d idle minutes the warning is %s', (minutes, expectedWarning) => {
  advanceMinutes(minutes);

  expect(getWarning()).toBe(expectedWarning);
});

test('a touch restarts the idle timer', () => {
  advanceMinutes(29);
  touchScreen();
  advanceMinutes(29);

  expect(getStatus()).toBe('active');
});

test('a touch on the lock screen is not activity', () => {
  runtime.store.dispatch(lockedManually());
  advanceMinutes(29);
  touchScreen();
  advanceMinutes(1);

  expect(getStatus()).toBe('expired');
});

test('a touch after 31 minutes of sleep does not revive the session', () => {
  shiftClock(31);

  touchScreen();

  expect(getStatus()).toBe('expired');
});

test('an active user is warned 2 minutes before 12 hours', () => {
  stayActive(12 * 60 - 2);

  expect(getWarning()).toBe('absolute');
});

test('an active session ends at 12 hours', () => {
  stayActive(12 * 60);

  expect(getStatus()).toBe('expired');
});

test('touches are reported at most once a minute', async () => {
  touchScreen();
  advanceMinutes(0.5);
  touchScreen();
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.server.getRequests('POST /auth/activity')).toHaveLength(1);
});

test('setting the clock back ends the session', () => {
  advanceMinutes(20);

  shiftClock(-10);
  advanceMinutes(0.1);

  expect(getStatus()).toBe('expired');
});

test('small steps back do not extend the idle timer', () => {
  advanceMinutes(20);

  shiftClock(-0.9);
  advanceMinutes(10);

  expect(getStatus()).toBe('expired');
});

test.each([
  ['background', 4.9, false],
  ['background', 5, true],
  ['inactive', 6, false],
])('%s for %d minutes gives isLocked=%s', (appState, minutes, isLocked) => {
  setAppState(appState);
  shiftClock(minutes);
  setAppState('active');

  expect(selectIsLocked(runtime.store.getState())).toBe(isLocked);
});

test('the delayed report of a touch does not extend the idle timer', async () => {
  runtime.server.setResponse('POST /auth/activity', null);
  touchScreen();
  await jest.advanceTimersByTimeAsync(10_000);
  touchScreen();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  advanceMinutes(29);

  expect(getStatus()).toBe('expired');
});

test('a session that starts in the background locks after 5 minutes there', () => {
  stopTimers();
  setAppState('background');
  stopTimers = startSessionTimers(runtime);

  shiftClock(5);
  setAppState('active');

  expect(selectIsLocked(runtime.store.getState())).toBe(true);
});
