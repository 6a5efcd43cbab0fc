import { listPhoneFiles } from './support/device.mjs';
import {
  attachFile,
  getDocumentCard,
  openDocument,
  pickFiles,
} from './support/documents.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton, getReferralRow } from './support/inboxActions.mjs';
import { waitForStoredRow } from './support/phoneStorage.mjs';
import { openReferral, selectRadio } from './support/referralDetail.mjs';

let referral;

async function listServerDocuments(teammate) {
  const { items } = await teammate.http.get(
    `/referrals/${referral.id}/documents`,
  );
  return items;
}

test.beforeEach(async ({ page, agency, member, signIn, network }) => {
  await network.goOnline();
  await page.clock.install();
  referral = await agency.createReferral({ patientLast: 'Okafor' });
  await signIn(page, member);
  await waitForStoredRow(page, /^records\/bucket/);
  await openReferral(page, 'Okafor', 'Documents');
});

test.describe('viewer', () => {
  test('Acceptance check 12: pages through a 40-page PDF with zoom', async ({
    page,
    agency,
  }) => {
    await agency.addDocument(referral, { name: 'Packet', pageCount: 40 });
    const pdfPage = page.getByTestId('pdf-page');

    await openDocument(page, 'Packet');
    for (let pageNumber = 1; pageNumber < 40; pageNumber += 1) {
      await expect(pdfPage).toHaveAttribute('data-page', String(pageNumber));
      await clickButton(page, 'Next page');
    }
    await clickButton(page, 'Zoom in');

    await expect(page.getByText('40 of 40')).toBeVisible();
    await expect(pdfPage).toHaveAttribute('data-page', '40');
    await expect(pdfPage).toHaveAttribute('data-zoom', '2');
  });

  test('closing deletes the downloaded copy', async ({ page, agency }) => {
    await agency.addDocument(referral, { name: 'Packet' });
    await openDocument(page, 'Packet');
    await expect(page.getByText('1 of 1')).toBeVisible();
    expect(await listPhoneFiles(page)).toHaveLength(1);

    await clickButton(page, 'Close');

    await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  });

  test('a copy left by an app kill is deleted at launch', async ({
    page,
    agency,
  }) => {
    await agency.addDocument(referral, { name: 'Packet' });
    await openDocument(page, 'Packet');
    await expect(page.getByText('1 of 1')).toBeVisible();

    await page.reload();
    await getReferralRow(page, 'Okafor').waitFor();

    await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  });
});

test.describe('queue', () => {
  test('a file attached offline survives a reload and uploads once', async ({
    page,
    network,
    teammate,
  }) => {
    await network.goOffline();
    await attachFile(page, 'Signed orders.pdf');
    await page.reload();
    await clickButton(page, 'View files');
    await expect(getDocumentCard(page, 'Signed orders')).toContainText(
      'Queued',
    );

    await network.goOnline();

    await expect(page.getByText('Nothing left to upload')).toBeVisible();
    expect(await listServerDocuments(teammate)).toMatchObject([
      { name: 'Signed orders', type: 'orders', pages: 2 },
    ]);
    await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  });

  test('a file attached online appears as uploaded', async ({ page }) => {
    await attachFile(page, 'Órdenes firmadas.pdf');

    await expect(getDocumentCard(page, 'Órdenes firmadas')).toContainText(
      /2 pages.*Dana Whitfield.*Uploaded/,
    );
  });

  test('a queued file survives expiry and uploads after the next sign-in', async ({
    page,
    network,
    member,
    signIn,
    teammate,
  }) => {
    await network.goOffline();
    await attachFile(page, 'Signed orders.pdf');
    await page.clock.fastForward('31:00');
    await expect(page.getByLabel('Work email')).toBeVisible();
    await network.goOnline();

    await signIn(page, member);

    await expect
      .poll(() => listServerDocuments(teammate))
      .toMatchObject([{ name: 'Signed orders', uploadedBy: member.id }]);
  });

  test('a file whose referral moved away fails, and can still be read', async ({
    page,
    agency,
    network,
  }) => {
    await network.goOffline();
    await attachFile(page, 'Signed orders.pdf');
    await clickButton(page, 'Back');
    await agency.moveToAnotherBranch(referral);
    await network.goOnline();

    await clickButton(page, 'View files');
    await expect(getDocumentCard(page, 'Signed orders')).toContainText(
      'You no longer have access to this referral.',
    );
    await openDocument(page, 'Signed orders');

    await expect(page.getByText('1 of 2')).toBeVisible();
  });
});

test.describe('refusals', () => {
  for (const [name, buffer, expectedText] of [
    ['Notes.pdf', Buffer.from('Plain text'), 'Only PDF, JPEG, PNG and HEIC'],
    ['Chart.pdf', Buffer.alloc(25 * 1024 * 1024 + 1, '%PDF'), '25 MB limit'],
  ]) {
    test(`${name} is refused before queueing`, async ({ page }) => {
      await pickFiles(page, 'File', {
        name,
        mimeType: 'application/pdf',
        buffer,
      });

      await expect(page.getByRole('dialog')).toContainText(expectedText);
      expect(await listPhoneFiles(page)).toEqual([]);
    });
  }

  test('a damaged PDF fails at once and stays on the phone', async ({
    page,
  }) => {
    await attachFile(page, 'Damaged.pdf', Buffer.from('%PDF-1.7 truncated'));

    await expect(getDocumentCard(page, 'Damaged')).toContainText(
      'This file is damaged',
    );
    expect(await listPhoneFiles(page)).toHaveLength(1);
  });
});

test("correcting a document's type reaches the server", async ({
  page,
  agency,
  teammate,
}) => {
  await agency.addDocument(referral, { name: 'Fax', type: 'other' });

  await clickButton(page, 'Change type of Fax');
  await selectRadio(page, 'Orders');
  await clickButton(page, 'Save');

  await expect(getDocumentCard(page, 'Fax')).toContainText('Orders');
  expect(await listServerDocuments(teammate)).toMatchObject([
    { type: 'orders' },
  ]);
});
