import { expect, test } from './support/fixtures.mjs';
import { clickButton } from './support/inboxActions.mjs';
import {
  chooseStatus,
  expectStatus,
  openReferral,
  selectRadio,
} from './support/referralDetail.mjs';

let referral;

test.beforeEach(async ({ page, agency, member, teammate, signIn }) => {
  referral = await agency.createReferral();
  await teammate.changeStatus(referral, 'in_review');
  await signIn(page, member);
  await openReferral(page, 'Okafor');
});

test('Acceptance check 4: Save stays disabled for Declined without a reason', async ({
  page,
}) => {
  await chooseStatus(page, 'Declined');

  await expect(page.getByRole('textbox', { name: 'Reason' })).toBeEmpty();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Acceptance check 11: a stale save shows the conflict and is not applied', async ({
  page,
  teammate,
}) => {
  await chooseStatus(page, 'Accepted');
  await teammate.changeStatus(referral, 'pending_info');

  await clickButton(page, 'Save');

  await expect(page.getByText('Updated by a teammate')).toBeVisible();
  await expectStatus(page, 'Pending info');
  expect((await teammate.getReferral(referral)).status).toBe('pending_info');
});

test('takes a referral to admitted', async ({ page, agency }) => {
  for (const statusLabel of ['Accepted', 'Scheduled']) {
    await chooseStatus(page, statusLabel);
    await clickButton(page, 'Save');
    await expectStatus(page, statusLabel);
  }
  await chooseStatus(page, 'Admitted');
  await clickButton(page, 'Save');

  await clickButton(page, 'Admit');

  await expectStatus(page, 'Admitted');
  expect((await agency.platform.getReferral(referral)).status).toBe('admitted');
});

test('records the reason chip of a decline', async ({ page, teammate }) => {
  await chooseStatus(page, 'Declined');
  await selectRadio(page, 'Out of area');

  await clickButton(page, 'Save');

  await expect(page.getByText('Declined: Out of area')).toBeVisible();
  const { items } = await teammate.http.get(
    `/referrals/${referral.id}/status-changes`,
  );
  expect(items.map(change => change.reasonCode)).toContain('out_of_area');
});

test("adds a teammate's change to the open timeline", async ({
  page,
  teammate,
}) => {
  await teammate.assignReferral(referral);

  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Assigned to Marcus Bell',
  );
});

test('moves Change status to the header while the page is scrolled', async ({
  page,
}) => {
  await page.getByRole('heading', { name: 'Timeline' }).hover();
  await expect(page.getByText('R-1001 · In review')).toBeVisible();

  await chooseStatus(page, 'Accepted');
  await clickButton(page, 'Save');

  await expect(page.getByText('R-1001 · Accepted')).toBeVisible();
});

test('says when the referral moves out of the user’s branches', async ({
  page,
  agency,
}) => {
  await agency.moveToAnotherBranch(referral);

  await expect(
    page.getByText('This referral is no longer available'),
  ).toBeVisible();
});
