import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';

function joinUnits(majorCount, majorUnit, minorCount, minorUnit) {
  const major = `${majorCount}${majorUnit}`;
  return minorCount === 0 ? major : `${major} ${minorCount}${minorUnit}`;
}

/** "45s", "12m", "1h 5m" or "2d 3h", rounded down. Negative `totalSeconds` gives "0s". */
export function formatDuration(totalSeconds) {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const days = Math.floor(seconds / secondsInDay);
  const hours = Math.floor((seconds % secondsInDay) / secondsInHour);
  const minutes = Math.floor((seconds % secondsInHour) / secondsInMinute);
  if (days > 0) {
    return joinUnits(days, 'd', hours, 'h');
  }
  if (hours > 0) {
    return joinUnits(hours, 'h', minutes, 'm');
  }
  return minutes > 0 ? `${minutes}m` : `${seconds}s`;
}

/** "0:42" or "1:00", rounded up so that "0:00" means that the time is over. */
export function formatCountdown(totalSeconds) {
  const seconds = Math.max(0, Math.ceil(totalSeconds));
  const paddedSeconds = String(seconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(seconds / secondsInMinute)}:${paddedSeconds}`;
}
