import { configureDevice } from './support/device.mjs';
import { expect, test } from './support/fixtures.mjs';
import { clickButton, getReferralRow } from './support/inboxActions.mjs';
import { expectStatus, selectTab } from './support/referralDetail.mjs';

const getBanner = page => page.getByTestId('notification-banner');

const listShownNotifications = page =>
  page.evaluate(() => window.porchlightDevice.listNotifications());

const pressNotification = (page, notification) =>
  page.evaluate(
    value => window.porchlightDevice.pressNotification(value),
    notification,
  );

const expectTabName = (page, name) =>
  expect(page.getByRole('tab', { name, exact: true })).toBeVisible();

/** Returns the first notification in the shade. */
async function waitForNotification(page) {
  await expect.poll(() => listShownNotifications(page)).toHaveLength(1);
  return (await listShownNotifications(page))[0];
}

async function fetchUnreadCount(staffClient) {
  return (await staffClient.http.get('/notifications')).unreadCount;
}

/** Pushes that are sent before the socket is ready are not delivered. */
async function signInAndConnect(page, signIn, member) {
  const readyFrame = page
    .waitForEvent('websocket')
    .then(socket =>
      socket.waitForEvent('framereceived', ({ payload }) =>
        payload.includes('"ready"'),
      ),
    );
  await signIn(page, member);
  await readyFrame;
}

test.beforeEach(({ page, member, signIn }) =>
  signInAndConnect(page, signIn, member),
);

test('Acceptance check 8: a push over the socket opens the new referral', async ({
  page,
  agency,
}) => {
  await agency.createReferral();

  await getBanner(page).click();

  await expectStatus(page, 'New');
  await expect(page.getByText('Margaret Okafor').last()).toBeVisible();
});

test('Acceptance check 8: a push from the fake gateway opens the new referral', async ({
  page,
  agency,
}) => {
  await configureDevice(page, { isSocketPushEnabled: false });
  const referral = await agency.createReferral();
  await page.evaluate(payload => window.porchlightDevice.emitPush(payload), {
    title: 'New referral',
    referralId: referral.id,
  });

  await getBanner(page).click();

  await expectStatus(page, 'New');
  await expect(page.getByText('Margaret Okafor').last()).toBeVisible();
});

test('each of two users gets and reads their own notification', async ({
  page,
  secondPage,
  agency,
  teammate,
  signIn,
}) => {
  await signInAndConnect(secondPage, signIn, teammate.user);
  await agency.createReferral();

  await pressNotification(secondPage, await waitForNotification(secondPage));

  await expectStatus(secondPage, 'New');
  await expect.poll(() => fetchUnreadCount(teammate)).toBe(0);
  await expectTabName(page, 'Notifications, 1 unread');
});

test('shown notifications hold a generic title and IDs only', async ({
  page,
  agency,
  member,
  teammate,
}) => {
  const referral = await agency.createReferral();
  const message = await teammate.sendMessage(referral, 'Okafor fell today', {
    mentions: [member],
  });

  await expect
    .poll(() => listShownNotifications(page))
    .toEqual([
      {
        id: referral.id,
        title: 'New referral',
        body: 'Tap to open it.',
        data: { referralId: referral.id, messageId: null },
      },
      {
        id: message.id,
        title: 'You were mentioned',
        body: 'Tap to read it.',
        data: { referralId: referral.id, messageId: message.id },
      },
    ]);
});

test('a mention opens its message and clears the badge', async ({
  page,
  agency,
  member,
  teammate,
}) => {
  const referral = await agency.createReferral();
  await teammate.sendMessage(referral, 'Orders are signed', {
    mentions: [member],
  });
  await selectTab(page, 'Notifications');

  await page.getByRole('button', { name: /mentioned you/ }).click();

  await expect(page.getByRole('tab', { name: /^Chat/ })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByText('Orders are signed').last()).toBeVisible();
  await clickButton(page, 'Back');
  await expectTabName(page, 'Notifications');
});

test('opening a referral from the Inbox reads its notification', async ({
  page,
  agency,
  member,
  connectStaff,
}) => {
  const staffClient = await connectStaff(member);
  await agency.createReferral();
  await waitForNotification(page);

  await getReferralRow(page, 'Okafor').click();

  await expect.poll(() => fetchUnreadCount(staffClient)).toBe(0);
  await expect.poll(() => listShownNotifications(page)).toEqual([]);
});

test('a tap while locked opens the referral after unlocking', async ({
  page,
  agency,
}) => {
  await selectTab(page, 'Settings');
  await page.getByRole('button', { name: /^Lock now/ }).click();
  await agency.createReferral();

  await pressNotification(page, await waitForNotification(page));
  await expect(page.getByText('Porchlight is locked')).toBeVisible();
  await page.getByRole('button', { name: /^Unlock/ }).click();

  await expectStatus(page, 'New');
});

test('a tap while signed out opens the referral after signing in', async ({
  page,
  agency,
  member,
  signIn,
}) => {
  await agency.createReferral();
  const notification = await waitForNotification(page);
  await page.clock.install();
  await page.clock.fastForward('31:00');
  await page.reload();
  await expect(page.getByLabel('Work email')).toBeVisible();

  await pressNotification(page, notification);
  await signIn(page, member);

  await expectStatus(page, 'New');
});

test('the badge works when the permission is denied', async ({
  page,
  agency,
}) => {
  await configureDevice(page, { notificationPermission: 'denied' });

  await agency.createReferral();

  await expectTabName(page, 'Notifications, 1 unread');
  expect(await listShownNotifications(page)).toEqual([]);
});

test('a kind that is turned off is listed but not shown', async ({
  page,
  agency,
}) => {
  await selectTab(page, 'Settings');
  const saved = page.waitForResponse('**/me/notification-settings');
  await page.getByRole('switch', { name: /^New referrals/ }).click();
  await saved;

  await agency.createReferral();

  await expectTabName(page, 'Notifications, 1 unread');
  expect(await listShownNotifications(page)).toEqual([]);
});

test('Mark all read clears the badge and the shade', async ({
  page,
  agency,
}) => {
  await agency.createReferral();
  await waitForNotification(page);
  await selectTab(page, 'Notifications');

  await clickButton(page, 'Mark all read');

  await expectTabName(page, 'Notifications');
  await expect.poll(() => listShownNotifications(page)).toEqual([]);
});

test('a new notification is in view at the top of a full list', async ({
  page,
  agency,
}) => {
  await Promise.all(Array.from({ length: 10 }, () => agency.createReferral()));
  await selectTab(page, 'Notifications');
  await expectTabName(page, 'Notifications, 10 unread');

  await agency.createReferral({ patientLast: 'Brennan' });

  await expect(
    page.getByRole('button', { name: /^Unread.*Brennan/ }),
  ).toBeInViewport({ ratio: 0.9 });
});
