import { configureDevice, listPhoneFiles } from './support/device.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton } from './support/inboxActions.mjs';
import { waitForStoredRow } from './support/phoneStorage.mjs';
import { openReferral } from './support/referralDetail.mjs';
import {
  cropPage,
  getHeading,
  getPageTab,
  listPageRatios,
  movePage,
  saveScan,
  scanPages,
} from './support/scannerActions.mjs';

const PHOTO_RATIO = 4 / 3;

let referral;

test.beforeEach(async ({ page, agency, member, signIn }) => {
  referral = await agency.createReferral();
  await signIn(page, member);
  await openReferral(page, 'Okafor', 'Documents');
});

const getCard = (page, name) => page.getByRole('group', { name });

const listDocuments = async teammate =>
  (await teammate.http.get(`/referrals/${referral.id}/documents`)).items;

async function downloadScan(teammate) {
  const [scan] = await listDocuments(teammate);
  return teammate.http.get(`/documents/${scan.id}/file`, {
    responseType: 'arraybuffer',
  });
}

test('Acceptance check 5: a 3-page scan saved in airplane mode is queued, then uploaded for the team', async ({
  page,
  network,
  teammate,
  secondPage,
  signIn,
}) => {
  await network.goOffline();
  await scanPages(page, 3);
  await saveScan(page, 'Face sheet');
  await expect(getCard(page, 'Face sheet')).toContainText('Queued');
  expect(await listDocuments(teammate)).toEqual([]);

  await network.goOnline();

  await expect(getCard(page, 'Face sheet')).toContainText('Uploaded');
  await signIn(secondPage, teammate.user);
  await openReferral(secondPage, 'Okafor', 'Documents');
  await expect(getCard(secondPage, 'Face sheet')).toContainText('3 pages');
  expect(await listDocuments(teammate)).toMatchObject([
    { type: 'face_sheet', mime: 'application/pdf', pages: 3 },
  ]);
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('a rotation, a crop and a new order reach the PDF', async ({
  page,
  teammate,
}) => {
  await scanPages(page, 3);
  await getPageTab(page, 1).click();
  await clickButton(page, 'Rotate');
  await getPageTab(page, 2).click();
  await cropPage(page, 'Crop bottom edge', { x: 0, y: -0.75 });
  await movePage(page, 1, 3);

  await saveScan(page, 'Orders');

  await expect(getCard(page, 'Orders')).toContainText('Uploaded');
  expect(await listPageRatios(await downloadScan(teammate))).toEqual([
    expect.closeTo(PHOTO_RATIO / 4, 1),
    expect.closeTo(PHOTO_RATIO),
    expect.closeTo(1 / PHOTO_RATIO),
  ]);
});

test('unsaved pages survive a restart', async ({ page }) => {
  await scanPages(page, 2);
  await waitForStoredRow(page, new RegExp(`^scans/${referral.id}`));

  await page.reload();

  await openReferral(page, 'Okafor', 'Documents');
  await clickButton(page, 'Resume');
  await expect(getHeading(page, 'Page 1 of 2')).toBeVisible();
  await saveScan(page, 'Orders');
  await expect(getCard(page, 'Orders')).toContainText('Uploaded');
});

test('discarding a scan deletes its files', async ({ page }) => {
  await scanPages(page, 2);

  await clickButton(page, 'Close scanner');
  await clickButton(page, 'Discard scan');

  await expect(getHeading(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});

test('denied camera access explains itself and opens Settings', async ({
  page,
}) => {
  await configureDevice(page, { cameraPermission: 'denied' });
  await clickButton(page, 'Scan');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();

  await clickButton(page, 'Open Settings');

  expect(
    await page.evaluate(() => window.porchlightDevice.getSettingsOpenCount()),
  ).toBe(1);
});

test('says that an unsaved scan was deleted when its referral moves away', async ({
  page,
  agency,
}) => {
  await scanPages(page, 2);

  await agency.moveToAnotherBranch(referral);

  await expect(page.getByRole('dialog')).toContainText(
    'deleted 2 unsaved scan pages',
  );
  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
});
