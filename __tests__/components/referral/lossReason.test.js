import {
  EMPTY_LOSS_REASON,
  isReasonValid,
  toggleReasonCode,
} from '../../../src/components/referral/lossReason';

const PAYER = { reason: 'Payer', reasonCode: 'payer' };

test.each([
  ['', false],
  ['  no  ', false],
  ['😀😀', false],
  ['n/a', true],
])('isReasonValid(%j) is %s', (reason, expected) => {
  expect(isReasonValid(reason)).toBe(expected);
});

test('a chip prefills an empty reason', () => {
  expect(toggleReasonCode(EMPTY_LOSS_REASON, 'payer')).toEqual(PAYER);
});

test('another chip replaces the prefill', () => {
  expect(toggleReasonCode(PAYER, 'staffing').reason).toBe('Staffing');
});

test('the selected chip clears its code and its prefill', () => {
  expect(toggleReasonCode(PAYER, 'payer')).toEqual(EMPTY_LOSS_REASON);
});

test('a chip keeps typed text', () => {
  const typed = { reason: 'No nurse this week', reasonCode: null };

  expect(toggleReasonCode(typed, 'staffing')).toEqual({
    reason: 'No nurse this week',
    reasonCode: 'staffing',
  });
});
