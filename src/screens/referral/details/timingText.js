import { formatInterval } from '../../../components/referral/signals';
import { formatClockTime, formatShortDate } from '../../../utils/formatDate';

export function formatTimerTitle(timer, now) {
  const interval = formatInterval(timer.overdueAt, now);
  return now >= Date.parse(timer.overdueAt)
    ? `Response overdue by ${interval}`
    : `Respond in ${interval}`;
}

export function formatDeadlineTitle(deadline, now) {
  const interval = formatInterval(deadline.dueAt, now);
  return now > Date.parse(deadline.dueAt)
    ? `First visit overdue by ${interval}`
    : `First visit due in ${interval}`;
}

/** In the branch's time zone. It avoids "Today", which is relative to the phone's. */
export function formatDueTime({ dueOn, dueTime, timeZoneAbbreviation }) {
  const time = dueTime ? formatClockTime(dueTime) : 'end of day';
  return `${formatShortDate(dueOn)}, ${time} ${timeZoneAbbreviation}`;
}
