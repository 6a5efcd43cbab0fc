import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import { RESPONSE_TIMER_STATES } from '../../constants/labels';
import { formatDuration } from '../../utils/formatDuration';

export const DEADLINE_STATES = {
  ok: { icon: 'calendar-clock-outline', tone: 'primary' },
  dueSoon: { icon: 'calendar-clock-outline', tone: 'warning' },
  overdue: { icon: 'calendar-alert-outline', tone: 'error' },
};

/** Derived from the instants, not from `timer.state`, so that it advances offline. */
export function getTimerState(timer, now) {
  if (now >= Date.parse(timer.overdueAt)) {
    return 'overdue';
  }
  return now >= Date.parse(timer.warningAt) ? 'warning' : 'ok';
}

export function getDeadlineState(deadline, now) {
  if (now > Date.parse(deadline.dueAt)) {
    return 'overdue';
  }
  return now >= Date.parse(deadline.dueSoonAt) ? 'dueSoon' : 'ok';
}

/** The time between `instant` and `now` in either direction, at least "1m". */
export function formatInterval(instant, now) {
  const seconds = Math.abs(Date.parse(instant) - now) / millisecondsInSecond;
  return formatDuration(Math.max(seconds, secondsInMinute));
}

/** "5h" for "5h 20m". */
const formatLargestUnit = (instant, now) =>
  formatInterval(instant, now).split(' ')[0];

const buildSignal = ({ icon, tone }, label) => ({ label, icon, tone });

/**
 * The most urgent of the response timer and the assessment deadline: overdue before upcoming, then the
 * timer before the deadline.
 *
 * @param {number} now Epoch milliseconds.
 * @returns {{label: string, icon: string, tone: string} | null}
 */
export function getUrgentSignal(referral, now) {
  const { responseTimer: timer, assessmentDeadline: deadline } = referral;
  const timerState = timer && getTimerState(timer, now);
  const deadlineState = deadline && getDeadlineState(deadline, now);

  if (timerState === 'overdue') {
    const label = `Overdue ${formatLargestUnit(timer.overdueAt, now)}`;
    return buildSignal(RESPONSE_TIMER_STATES.overdue, label);
  }
  if (deadlineState === 'overdue') {
    return buildSignal(DEADLINE_STATES.overdue, 'Visit overdue');
  }
  if (timerState === 'warning') {
    const label = `Respond in ${formatLargestUnit(timer.overdueAt, now)}`;
    return buildSignal(RESPONSE_TIMER_STATES.warning, label);
  }
  if (deadlineState === 'dueSoon') {
    const label = `Visit due in ${formatLargestUnit(deadline.dueAt, now)}`;
    return buildSignal(DEADLINE_STATES.dueSoon, label);
  }
  return null;
}
