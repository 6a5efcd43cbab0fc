import { subDays } from 'date-fns';

import { expect, test } from './support/fixtures.mjs';
import { getReferralRow } from './support/inboxActions.mjs';
import { selectRadio, selectTab } from './support/referralDetail.mjs';

test.beforeEach(async ({ page, agency, member, teammate, signIn }) => {
  const admitted = await agency.createReferral({ patientLast: 'Okafor' });
  for (const status of ['in_review', 'accepted', 'scheduled', 'admitted']) {
    await teammate.changeStatus(admitted, status);
  }
  await agency.createReferral({ patientLast: 'Brennan' });
  await agency.createReferral({
    patientLast: 'Nakamura',
    sourceFacility: 'Riverside Clinic',
  });
  await agency.createReferral({
    patientLast: 'Fontaine',
    receivedAt: subDays(Date.now(), 45).toISOString(),
  });
  await signIn(page, member);
  await selectTab(page, 'Insights');
});

test('summarizes the last 30 days', async ({ page }) => {
  await expect(page.getByText('3 referrals', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Admitted, 1 · 33%')).toBeVisible();
  await expect(
    page.getByLabel('Mercy General Hospital, 50%, 1 of 2 admitted'),
  ).toBeVisible();
});

test('includes older referrals in a longer period', async ({ page }) => {
  await selectRadio(page, '90 days');

  await expect(page.getByText('4 referrals', { exact: true })).toBeVisible();
});

test("opens a source's referrals for the period", async ({ page }) => {
  await page.getByRole('button', { name: /^Mercy General Hospital/ }).click();

  await expect(getReferralRow(page, 'Okafor|Brennan')).toHaveCount(2);
  await expect(getReferralRow(page, 'Nakamura|Fontaine')).toHaveCount(0);
});
