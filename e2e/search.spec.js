import { expect, test } from './support/fixtures.mjs';
import {
  clickButton,
  getReferralRow,
  startDrag,
} from './support/inboxActions.mjs';
import { waitForStoredRow } from './support/phoneStorage.mjs';

const getRows = page => getReferralRow(page, 'Okafor|García|Brennan');
const openSavedViews = page =>
  page.getByRole('button', { name: /switch view/ }).click();

const FLAG = { kind: 'missing_docs', note: 'Orders are not signed' };

let staff;

const createView = (name, filters = {}) =>
  staff.http.post('/saved-views', { name, query: '', filters, sort: 'newest' });

test.beforeEach(async ({ agency, member, connectStaff }) => {
  staff = await connectStaff(member);
  await staff.addFlag(
    await agency.createReferral({ patientLast: 'Okafor' }),
    FLAG,
  );
  await agency.createReferral({
    patientLast: 'García',
    serviceLine: 'hospice',
  });
  await staff.addFlag(
    await agency.createReferral({
      patientLast: 'Brennan',
      serviceLine: 'hospice',
    }),
    FLAG,
  );
});

test('Acceptance check 6: saved filters reproduce the same list', async ({
  page,
  member,
  signIn,
}) => {
  await signIn(page, member);
  await clickButton(page, 'Search');
  await clickButton(page, 'Service line');
  await page.getByRole('radio', { name: 'Hospice' }).click();
  await page.getByRole('checkbox', { name: 'Has flags' }).click();
  await expect(getRows(page)).toHaveText([/Brennan/]);

  await clickButton(page, 'Save view');
  await page.getByLabel('View name').fill('Hospice flags');
  await clickButton(page, 'Save');
  await openSavedViews(page);
  await page.getByRole('button', { name: /^All referrals/ }).click();
  await expect(getRows(page)).toHaveCount(3);
  await openSavedViews(page);
  await page.getByRole('button', { name: /^Hospice flags/ }).click();

  await expect(getRows(page)).toHaveText([/Brennan/]);
});

test('results follow the typed text', async ({ page, member, signIn }) => {
  await signIn(page, member);
  await clickButton(page, 'Search');

  await page.getByRole('searchbox').pressSequentially('GARCIA');

  await expect(getRows(page)).toHaveText([/García/]);
});

test('the default view opens on launch', async ({ page, member, signIn }) => {
  await createView('Hospice', { serviceLine: 'hospice' });
  await signIn(page, member);
  await openSavedViews(page);
  await clickButton(page, 'Options for Hospice');
  await page.getByRole('button', { name: /Set as default/ }).click();
  await expect(page.getByText('Default', { exact: true })).toBeVisible();

  await page.reload();

  await expect(getRows(page)).toHaveCount(2);
});

test('dragging a view reorders it', async ({ page, member, signIn }) => {
  await createView('First');
  await createView('Second');
  await signIn(page, member);
  await openSavedViews(page);

  await startDrag(page, page.getByLabel('Reorder First'), { y: 100 });
  await page.mouse.up();

  await expect
    .poll(() => staff.http.get('/saved-views'))
    .toMatchObject({ items: [{ name: 'Second' }, { name: 'First' }] });
});

test('a view can be renamed', async ({ page, member, signIn }) => {
  await createView('First');
  await signIn(page, member);
  await openSavedViews(page);

  await clickButton(page, 'Options for First');
  await clickButton(page, 'Rename');
  await page.getByLabel('View name').fill('Weekend');
  await clickButton(page, 'Save');

  await expect(page.getByLabel('Options for Weekend')).toBeVisible();
});

test('a view can be deleted', async ({ page, member, signIn }) => {
  await createView('First');
  await signIn(page, member);
  await openSavedViews(page);

  await clickButton(page, 'Options for First');
  await clickButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No saved views yet')).toBeVisible();
});

test.describe('after a cold start in airplane mode', () => {
  test.beforeEach(async ({ page, member, signIn, network }) => {
    await createView('Flagged only', { hasFlags: true });
    await signIn(page, member);
    await waitForStoredRow(page, /^records\/bucket/);
    await network.goOffline();
    await page.reload();
    await expect(page.getByText(/You're offline. Last synced/)).toBeVisible();
  });

  test('search finds cached referrals', async ({ page }) => {
    await clickButton(page, 'Search');

    await page.getByRole('searchbox').fill('garcia');

    await expect(getRows(page)).toHaveText([/García/]);
  });

  test('a saved view applies', async ({ page }) => {
    await openSavedViews(page);

    await page.getByRole('button', { name: /^Flagged only/ }).click();

    await expect(getRows(page)).toHaveCount(2);
  });

  test('a referral that was never opened shows its tabs', async ({ page }) => {
    await getReferralRow(page, 'Brennan').click();

    await page.getByRole('tab', { name: /Eligibility/ }).click();

    await expect(page.getByText('Not checked yet')).toBeVisible();
  });

  test('reconnecting drops what the user can no longer see', async ({
    page,
    agency,
    network,
  }) => {
    await agency.moveToAnotherBranch({ externalId: 'R-1001' });

    await network.goOnline();

    await expect(getRows(page)).toHaveCount(2);
  });
});

test('an unreachable server counts as offline', async ({
  page,
  member,
  signIn,
  network,
}) => {
  await signIn(page, member);

  await page.route('**/api/**', route => route.fulfill({ status: 502 }));
  await network.dropSockets();

  await expect(page.getByText(/You're offline/)).toBeVisible();
});
