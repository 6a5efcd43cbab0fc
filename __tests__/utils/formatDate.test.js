import fc from 'fast-check';
import {
  formatAge,
  formatClockTime,
  formatDate,
  formatDateTime,
  formatIsoDate,
  formatRelativeTime,
  parseDate,
} from '../../src/utils/formatDate';

const NOW = new Date(2026, 5, 15, 12, 0);

test('parses a date-only value as local midnight', () => {
  expect(parseDate('1941-03-04')).toEqual(new Date(1941, 2, 4));
});

test('a date-only value survives a round trip', () => {
  const isoDates = fc
    .date({
      min: new Date('1900-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));

  fc.assert(
    fc.property(isoDates, isoDate => {
      expect(formatIsoDate(isoDate)).toBe(isoDate);
    }),
    { seed: 1 },
  );
});

test('formats a date with its year', () => {
  expect(formatDate('1941-03-04')).toBe('Mar 4, 1941');
});

test.each([
  ['2026-06-15T12:05:00', 'Just now'],
  ['2026-06-15T11:59:01', 'Just now'],
  ['2026-06-15T11:59:00', '1m ago'],
  ['2026-06-15T11:00:00', '1h ago'],
  ['2026-06-14T12:00:00', '1d ago'],
  ['2026-06-08T12:00:00', 'Jun 8'],
  ['2025-12-31T12:00:00', 'Dec 31, 2025'],
])('formatRelativeTime(%s) is %s', (value, expected) => {
  expect(formatRelativeTime(value, NOW)).toBe(expected);
});

test.each([
  ['2026-06-15T00:00:00', 'Today, 12:00 AM'],
  ['2026-06-14T23:59:00', 'Yesterday, 11:59 PM'],
  ['2026-06-16T09:00:00', 'Tomorrow, 9:00 AM'],
  ['2026-03-04T14:05:00', 'Mar 4, 2:05 PM'],
])('formatDateTime(%s) is %s', (value, expected) => {
  expect(formatDateTime(value, NOW)).toBe(expected);
});

test.each([
  ['1941-06-15', '85 years'],
  ['1941-06-16', '84 years'],
  ['2025-06-15', '1 year'],
  ['2026-01-01', 'Under 1 year'],
])('formatAge(%s) is %s', (dob, expected) => {
  expect(formatAge(dob, NOW)).toBe(expected);
});

test('formats a 24-hour clock time', () => {
  expect(formatClockTime('14:05')).toBe('2:05 PM');
});
