import { formatCounterpart } from '../../../src/screens/referral/emails/emailText';

test.each([
  [{ direction: 'in', from: 'Ann Lee <ann@a.example>' }, 'From Ann Lee'],
  [{ direction: 'in', from: '"Lee, Ann" <ann@a.example>' }, 'From Lee, Ann'],
  [{ direction: 'in', from: 'ann@a.example' }, 'From ann@a.example'],
  [{ direction: 'in', from: '' }, 'From an unknown sender'],
  [
    { direction: 'out', to: ['Ann <ann@a.example>', 'bo@a.example'] },
    'To Ann, bo@a.example',
  ],
  [{ direction: 'out', to: [] }, 'To undisclosed recipients'],
])('formats the counterpart of %j as "%s"', (email, expectedText) => {
  expect(formatCounterpart(email)).toBe(expectedText);
});
