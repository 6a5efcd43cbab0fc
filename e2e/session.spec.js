import { configureDevice } from './support/device.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  clickButton,
  getReferralRow,
  swipeRow,
} from './support/inboxActions.mjs';
import {
  EMPTY_PHONE_STORAGE,
  listStoredRowNames,
  readPhoneStorage,
  waitForStoredRow,
} from './support/phoneStorage.mjs';

const ACCESS_ENDED_TEXT = 'Your agency access has ended.';

/** Closes the app and opens it again after `duration`, given as "mm:ss". */
async function reopenAfter(page, duration) {
  await page.clock.fastForward(duration);
  await page.reload();
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.beforeEach(async ({ page, agency, member, signIn, network }) => {
  await network.goOnline();
  await page.clock.install();
  await agency.createReferral({ patientLast: 'Okafor' });
  await signIn(page, member);
  await waitForStoredRow(page, /^records\/bucket/);
});

test('Acceptance check 9: removal shows the message and wipes the phone', async ({
  page,
  agency,
  member,
}) => {
  await agency.removeMember(member);

  await expect(page.getByText(ACCESS_ENDED_TEXT)).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).toEqual(EMPTY_PHONE_STORAGE);
});

test('without a socket, the next action reveals a removal', async ({
  page,
  agency,
  member,
}) => {
  await page.routeWebSocket('**/ws', () => {});
  const synced = page.waitForResponse('**/offline-snapshot');
  await page.reload();
  await synced;
  await swipeRow(page, 'Okafor', 'left');
  await agency.removeMember(member);

  await clickButton(page, 'Mark reviewed');

  await expect(page.getByText(ACCESS_ENDED_TEXT)).toBeVisible();
});

test('a removal after expiry still wipes the phone', async ({
  page,
  agency,
  member,
}) => {
  await reopenAfter(page, '31:00');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await agency.removeMember(member);

  await page.reload();

  await expect.poll(() => readPhoneStorage(page)).toEqual(EMPTY_PHONE_STORAGE);
});

test('Acceptance check 10: Email Entry shows after 31 idle minutes', async ({
  page,
}) => {
  await reopenAfter(page, '31:00');

  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('expiry deletes the cache while offline', async ({ page, network }) => {
  await network.goOffline();

  await reopenAfter(page, '31:00');

  await expect
    .poll(() => listStoredRowNames(page))
    .not.toContainEqual(expect.stringMatching(/^records\/bucket/));
});

test('the idle warning can keep the session', async ({ page }) => {
  await page.clock.fastForward('28:30');
  await clickButton(page, 'Stay signed in');

  await page.clock.fastForward('05:00');

  await expect(getReferralRow(page, 'Okafor')).toBeVisible();
});

test('5 minutes in the background lock the app', async ({ page }) => {
  await configureDevice(page, { biometricResult: false });

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('05:00');
  await setVisibility(page, 'visible');

  await expect(page.getByText('Porchlight is locked')).toBeVisible();
  await expect(getReferralRow(page, 'Okafor')).toHaveCount(0);
});

test('sign-out wipes the phone while offline', async ({ page, network }) => {
  await network.goOffline();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await clickButton(page, 'Sign out');
  await clickButton(page, 'Sign out');

  await expect.poll(() => readPhoneStorage(page)).toEqual(EMPTY_PHONE_STORAGE);
});
