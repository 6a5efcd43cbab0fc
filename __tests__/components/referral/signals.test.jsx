import { act, render, screen } from '@testing-library/react-native';

import { getUrgentSignal, SignalPill } from '../../../src/components/referral';
import { buildReferral } from '../../support/factories';
import { buildDeadline, buildTimer } from '../../support/referralDetail';

const getLabel = (fields, instant) =>
  getUrgentSignal(buildReferral(fields), Date.parse(instant))?.label;

afterEach(() => jest.useRealTimers());

test.each([
  ['2026-03-02T15:09:59Z', undefined],
  ['2026-03-02T15:10:00Z', 'Respond in 20m'],
  ['2026-03-02T15:29:59Z', 'Respond in 1m'],
  ['2026-03-02T15:30:00Z', 'Overdue 1m'],
  ['2026-03-02T17:45:00Z', 'Overdue 2h'],
])('the response timer at %s signals %s', (instant, expectedLabel) => {
  expect(getLabel({ responseTimer: buildTimer() }, instant)).toBe(
    expectedLabel,
  );
});

test.each([
  ['2026-03-03T14:59:59Z', undefined],
  ['2026-03-03T15:00:00Z', 'Visit due in 1d'],
  ['2026-03-04T15:00:00Z', 'Visit due in 1m'],
  ['2026-03-04T15:00:01Z', 'Visit overdue'],
])('the deadline at %s signals %s', (instant, expectedLabel) => {
  expect(getLabel({ assessmentDeadline: buildDeadline() }, instant)).toBe(
    expectedLabel,
  );
});

test.each([
  ['an overdue timer', '2026-03-02T15:00:00Z', '15:40', 'Overdue 10m'],
  ['an overdue deadline', '2026-03-02T15:00:00Z', '15:15', 'Visit overdue'],
  ['a timer warning', '2026-03-02T20:00:00Z', '15:15', 'Respond in 15m'],
])('%s outranks the other signal', (_name, dueAt, time, expectedLabel) => {
  const fields = {
    responseTimer: buildTimer(),
    assessmentDeadline: buildDeadline({
      dueAt,
      dueSoonAt: '2026-03-01T20:00:00Z',
    }),
  };

  expect(getLabel(fields, `2026-03-02T${time}:00Z`)).toBe(expectedLabel);
});

test('the pill advances with the clock, without a server', () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-02T15:20:00Z') });
  render(
    <SignalPill referral={buildReferral({ responseTimer: buildTimer() })} />,
  );

  act(() => jest.advanceTimersByTime(15 * 60_000));

  expect(screen.getByText('Overdue 5m')).toBeOnTheScreen();
});
