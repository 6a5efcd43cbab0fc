import { createNumberedPdf, expect, test } from './support/fixtures.mjs';
import { clickButton, getReferralRow } from './support/inboxActions.mjs';
import {
  openReferral,
  selectRadio,
  selectTab,
} from './support/referralDetail.mjs';

test.describe('with one referral', () => {
  let referral;

  test.beforeEach(async ({ page, agency, member, teammate, signIn }) => {
    referral = await agency.createReferral({
      orderingPhysicianNpi: '1234567890',
    });
    await teammate.addFlag(referral, { kind: 'clinical', note: 'Fall risk' });
    await signIn(page, member);
    await openReferral(page, 'Okafor');
  });

  test('adds a flag', async ({ page, teammate }) => {
    await selectTab(page, 'Flags');
    await clickButton(page, 'Add flag');
    await selectRadio(page, 'Payer issue');
    await page.getByRole('textbox', { name: 'Note' }).fill('Plan has ended');

    await clickButton(page, 'Save');

    await expect(
      page.getByRole('group', { name: 'Payer issue' }),
    ).toContainText('Plan has ended');
    expect((await teammate.getReferral(referral)).openFlagCount).toBe(2);
  });

  test('resolves a flag', async ({ page, teammate }) => {
    await selectTab(page, 'Flags');

    await clickButton(page, 'Resolve');

    await expect(page.getByText(/Resolved by Dana Whitfield/)).toBeVisible();
    expect((await teammate.getReferral(referral)).openFlagCount).toBe(0);
  });

  test("saves a warning's prefilled flag", async ({ page }) => {
    await clickButton(page, 'Flag this');
    await clickButton(page, 'Save');

    await selectTab(page, 'Flags, 2');

    await expect(page.getByRole('group', { name: 'Other' })).toContainText(
      'Physician NPI 1234567890 is not valid.',
    );
  });

  test('reassigns the referral to a teammate', async ({ page, teammate }) => {
    await clickButton(page, 'Assign to me');
    await page.getByRole('button', { name: /Reassign/ }).click();
    await selectRadio(page, 'Marcus Bell');

    await clickButton(page, 'Save');

    await expect(
      page.getByRole('button', { name: /Marcus Bell.*Reassign/ }),
    ).toBeVisible();
    const { assigneeId } = await teammate.getReferral(referral);
    expect(assigneeId).toBe(teammate.user.id);
  });

  test('marks the referral reviewed', async ({ page }) => {
    await clickButton(page, 'Mark reviewed');

    await expect(page.getByText('Reviewed by Dana Whitfield')).toBeVisible();
  });

  test('completes a checklist item when its document arrives', async ({
    page,
    agency,
  }) => {
    await agency.addDocument(referral, { type: 'face_sheet' });

    await expect(page.getByLabel('Face sheet, On file')).toBeVisible();
  });

  test('leaves a not applicable item out of the progress', async ({ page }) => {
    await clickButton(page, 'Face-to-face encounter, Missing');

    await clickButton(page, 'Mark not applicable');

    await expect(page.getByText('0 of 5')).toBeVisible();
  });

  test('drafts a chat message that lists the missing items', async ({
    page,
    agency,
  }) => {
    await agency.addDocument(referral, { type: 'face_sheet' });
    await page.getByLabel('Face sheet, On file').waitFor();

    await clickButton(page, 'Request missing items');

    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
      [
        'Still needed for admission:',
        '• Patient contact',
        '• Eligible payer',
        '• Orders',
        '• History and physical',
        '• Face-to-face encounter',
      ].join('\n'),
    );
  });

  test('shows eligibility when the platform sends it', async ({
    page,
    agency,
  }) => {
    await selectTab(page, 'Eligibility');
    await expect(page.getByText('Not checked yet')).toBeVisible();

    await agency.setEligibility(referral);

    await expect(page.getByText('1EG4TE5MK73')).toBeVisible();
  });

  test('shows an email and names each attachment', async ({ page, agency }) => {
    await agency.addEmail(referral, {
      text: 'Orders are <b>attached</b>.',
      attachments: [
        { filename: 'orders.pdf', content: await createNumberedPdf(1) },
        { filename: 'medications.csv', content: 'name,dose' },
      ],
    });

    await selectTab(page, 'Emails, 1');

    await expect(page.getByText('Orders are <b>attached</b>.')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Attachments' })).toHaveText(
      /orders\.pdf.*medications\.csv/,
    );
  });

  test("opens an email's attachment in the viewer", async ({
    page,
    agency,
  }) => {
    await agency.addEmail(referral, {
      attachments: [
        { filename: 'orders.pdf', content: await createNumberedPdf(2) },
      ],
    });
    await selectTab(page, 'Emails, 1');

    await page.getByRole('button', { name: /orders\.pdf/ }).click();

    await expect(page.getByTestId('pdf-page')).toHaveAttribute(
      'data-page',
      '1',
    );
  });

  test.describe('offline', () => {
    test.beforeEach(async ({ page, agency, network }) => {
      await agency.addEmail(referral, { text: 'She goes home on Friday.' });
      await selectTab(page, 'Emails, 1');
      await expect(page.getByText('She goes home on Friday.')).toBeVisible();
      await clickButton(page, 'Back');
      await network.goOffline();
    });

    test('reads the timer, deadline and checklist', async ({ page }) => {
      await openReferral(page, 'Okafor');

      await expect(page.getByText(/^Respond in \d+m$/)).toBeVisible();
      await expect(page.getByText(/^First visit due in/)).toBeVisible();
      await expect(page.getByText('0 of 6')).toBeVisible();
    });

    test('reads the email of a recent referral', async ({ page }) => {
      await openReferral(page, 'Okafor', 'Emails');

      await expect(page.getByText('She goes home on Friday.')).toBeVisible();
    });
  });
});

test('opens the match of a possible duplicate', async ({
  page,
  agency,
  member,
  signIn,
}) => {
  await agency.createReferral({ sourceFacility: 'Riverside Clinic' });
  await agency.createReferral();
  await signIn(page, member);
  await getReferralRow(page, 'Mercy General').click();

  await clickButton(page, 'Open R-1001');

  await expect(page.getByRole('button', { name: 'Open R-1002' })).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ page, agency, member, signIn }) => {
      await agency.createReferral({
        dob: '1941-03-14',
        receivedAt: '2020-03-07T15:00:00Z',
      });
      await signIn(page, member);
      await openReferral(page, 'Okafor');
    });

    test('shows the same birth date', async ({ page }) => {
      await expect(page.getByText(/Born Mar 14, 1941$/)).toBeVisible();
    });

    test("shows the deadline in the branch's time zone", async ({ page }) => {
      await expect(
        page.getByText('Due Mar 9, 2020, 10:00 AM CDT'),
      ).toBeVisible();
    });
  });
}
