import { expect, test } from './support/fixtures.mjs';
import {
  clickButton,
  getReferralRow,
  startDrag,
  swipeRow,
} from './support/inboxActions.mjs';

let referral;

test.beforeEach(async ({ page, agency, member, signIn }) => {
  referral = await agency.createReferral({ patientLast: 'Okafor' });
  await signIn(page, member);
});

test('Acceptance check 3: a right swipe moves a new referral to in review', async ({
  page,
  member,
  teammate,
}) => {
  await swipeRow(page, 'Okafor', 'right');

  await expect(getReferralRow(page, 'Okafor')).toContainText('In review');
  expect(
    await teammate.http.get(`/referrals/${referral.id}/status-changes`),
  ).toMatchObject({
    items: [{ from: 'new', to: 'in_review', byUserId: member.id }],
  });
});

test('a swipe to admitted asks first', async ({ page, teammate }) => {
  await teammate.changeStatus(referral, 'in_review');
  await teammate.changeStatus(referral, 'accepted');
  await teammate.changeStatus(referral, 'scheduled');
  await expect(getReferralRow(page, 'Okafor')).toContainText('Scheduled');

  await swipeRow(page, 'Okafor', 'right');
  await clickButton(page, 'Admit');

  await expect(getReferralRow(page, 'Okafor')).toContainText('Admitted');
});

test("a teammate's change during a swipe is a conflict", async ({
  page,
  teammate,
}) => {
  const row = getReferralRow(page, 'Okafor');
  await startDrag(page, row, { x: 150 });
  await teammate.changeStatus(referral, 'in_review');
  await expect(row).toContainText('In review');

  await page.mouse.up();

  await expect(page.getByText('Updated by a teammate')).toBeVisible();
});

for (const [action, indicator] of [
  ['Assign to me', 'Assigned to you'],
  ['Mark reviewed', 'Reviewed by you'],
]) {
  test(`"${action}" in the left-swipe menu marks the row`, async ({ page }) => {
    await swipeRow(page, 'Okafor', 'left');

    await clickButton(page, action);

    await expect(page.getByRole('img', { name: indicator })).toBeVisible();
  });
}

test('a new referral appears at the top of a full list without a refresh', async ({
  page,
  agency,
}) => {
  for (let index = 0; index < 12; index += 1) {
    await agency.createReferral({ patientLast: `Patient${index}x` });
  }
  await expect(getReferralRow(page, 'Patient11x')).toBeVisible();

  await agency.createReferral({ patientLast: 'Brennan' });

  await expect(getReferralRow(page, 'Brennan')).toBeInViewport({ ratio: 1 });
});

test('a referral that moves to another branch disappears', async ({
  page,
  agency,
}) => {
  await expect(getReferralRow(page, 'Okafor')).toBeVisible();

  await agency.moveToAnotherBranch(referral);

  await expect(page.getByText('No referrals in this view.')).toBeVisible();
});

test('scrolling loads the later pages', async ({ page, agency }) => {
  for (let index = 0; index < 110; index += 1) {
    await agency.createReferral({ patientLast: `Patient${index}` });
  }
  await page.getByTestId('referral-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getReferralRow(page, 'Okafor').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
});
