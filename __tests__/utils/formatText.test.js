import {
  formatCountdown,
  formatDuration,
} from '../../src/utils/formatDuration';
import {
  formatInitials,
  formatPatientInitials,
} from '../../src/utils/formatName';
import {
  formatBadgeCount,
  formatCount,
  formatFileSize,
} from '../../src/utils/formatNumber';
import { formatPhone, formatPhoneUrl } from '../../src/utils/formatPhone';

test.each([
  [-5, '0s'],
  [59.9, '59s'],
  [60, '1m'],
  [3600, '1h'],
  [3900, '1h 5m'],
  [183600, '2d 3h'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [0.2, '0:01'],
  [60, '1:00'],
])('formatCountdown(%d) is %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [1204, '1,204 pages'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [99, '99'],
  [100, '99+'],
])('formatBadgeCount(%d) is %s', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});

test.each([
  [12, '1 KB'],
  [348160, '340 KB'],
  [2516582, '2.4 MB'],
  [26214400, '25 MB'],
])('formatFileSize(%d) is %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['5552010134', '(555) 201-0134'],
  ['+1 555.201.0134', '(555) 201-0134'],
  ['555-201-0134 x12', '(555) 201-0134 ext. 12'],
  ['555-201-0134 (daughter)', '555-201-0134 (daughter)'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
])('formatPhone(%s) is %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  ['(555) 201-0134', 'tel:5552010134'],
  ['+1 555 201 0134 ext. 12', 'tel:+15552010134,12'],
  ['(555) 201-0134 or 555-201-0199', 'tel:5552010134'],
  ['Room 12, 555.201.0134 (2nd floor)', 'tel:5552010134'],
  ['+52 555 201 0134', 'tel:+525552010134'],
])('formatPhoneUrl(%s) is %s', (phone, expected) => {
  expect(formatPhoneUrl(phone)).toBe(expected);
});

test.each([
  ['Dana Lee Reyes, RN', 'DR'],
  [' élodie  martin ', 'ÉM'],
  ['Cher', 'C'],
  ['', ''],
])('formatInitials(%j) is %j', (displayName, expected) => {
  expect(formatInitials(displayName)).toBe(expected);
});

test('patient initials use the first word of a compound last name', () => {
  expect(
    formatPatientInitials({
      patientFirst: 'Mary Ann',
      patientLast: 'De La Cruz',
    }),
  ).toBe('MD');
});
