import { screen, userEvent } from '@testing-library/react-native';

import { buildRecord } from '../../support/factories';
import { openRecord } from '../../support/referralDetail';

const ELIGIBILITY = {
  payer: 'Medicare Part A',
  payerType: 'medicare',
  memberId: '1EG4-TE5-MK73',
  result: 'ineligible',
  detail: 'Coverage ended in January.',
  checkedAt: '2026-03-02T16:00:00Z',
};

const openEligibility = eligibility =>
  openRecord(buildRecord({ referral: { eligibility } }), {
    tab: 'eligibility',
  });

test('says when eligibility was not checked', async () => {
  await openEligibility(null);

  expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
});

test.each(['Not eligible', ELIGIBILITY.payer, ELIGIBILITY.detail, /^Checked/])(
  'shows %s',
  async text => {
    await openEligibility(ELIGIBILITY);

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('copies the member ID', async () => {
  const { device } = await openEligibility(ELIGIBILITY);

  await userEvent.press(screen.getByRole('button', { name: /Member ID/ }));

  expect(device.controls.getClipboardText()).toBe('1EG4-TE5-MK73');
});
