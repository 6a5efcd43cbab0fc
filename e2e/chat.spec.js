import {
  chooseMessageAction,
  getComposer,
  getMessage,
  insertMessages,
  sendMessage,
} from './support/chat.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { clickButton, getReferralRow } from './support/inboxActions.mjs';
import { waitForStoredRow } from './support/phoneStorage.mjs';
import { openReferral } from './support/referralDetail.mjs';

const test = baseTest.extend({
  referral: async ({ agency }, provide) =>
    provide(await agency.createReferral()),
  openChat: async ({ referral, signIn }, provide) =>
    provide(async (page, user) => {
      await signIn(page, user);
      await openReferral(page, referral.patientLast, 'Chat');
    }),
  addHistory: async ({ backend, referral, teammate }, provide) =>
    provide(count =>
      insertMessages(backend, { referral, author: teammate.user, count }),
    ),
});

test('Acceptance check 7: a reply quotes the original and notifies its author', async ({
  page,
  secondPage,
  member,
  teammate,
  openChat,
}) => {
  await openChat(page, member);
  await openChat(secondPage, teammate.user);
  await sendMessage(secondPage, 'Are the orders signed?');
  await clickButton(secondPage, 'Back');

  await chooseMessageAction(page, 'Are the orders signed?', 'Reply');
  await expect(getComposer(page)).toBeFocused();
  await sendMessage(page, 'Signed this morning');

  await expect(
    page.getByRole('button', {
      name: 'In reply to Marcus Bell: Are the orders signed?',
    }),
  ).toBeVisible();
  await secondPage
    .getByRole('tab', { name: 'Notifications, 1 unread' })
    .click();
  await secondPage.getByRole('button', { name: /Signed this morning/ }).click();
  await expect(secondPage.getByTestId('highlighted-message')).toContainText(
    'Signed this morning',
  );
});

test('a picked mention is highlighted and notifies the teammate', async ({
  page,
  member,
  teammate,
  openChat,
}) => {
  await openChat(page, member);

  await getComposer(page).pressSequentially('Thanks @mar');
  await page.getByRole('button', { name: /Marcus Bell/ }).click();
  await page.keyboard.type('for the scan');
  await clickButton(page, 'Send');

  await expect(page.getByTestId('mention')).toHaveText('@Marcus Bell');
  await expect
    .poll(async () => (await teammate.http.get('/notifications')).items[0])
    .toMatchObject({
      kind: 'mention',
      messagePreview: 'Thanks @Marcus Bell for the scan',
    });
});

test('shows markup as text', async ({ page, member, openChat }) => {
  await openChat(page, member);

  await sendMessage(page, '<b>bold</b> **stars**');

  await expect(getMessage(page, '<b>bold</b> **stars**')).toBeVisible();
});

test('unread counts follow live messages and clear on reading', async ({
  page,
  member,
  teammate,
  referral,
  signIn,
}) => {
  await signIn(page, member);
  await teammate.sendMessage(referral, 'First');
  await expect(getReferralRow(page, '1 unread message')).toBeVisible();
  await openReferral(page, referral.patientLast);
  await teammate.sendMessage(referral, 'Second');

  await page.getByRole('tab', { name: 'Chat, 2 unread' }).click();

  await expect(
    page.getByRole('tab', { name: 'Chat', exact: true }),
  ).toBeVisible();
});

test('a cached thread stays readable offline, with the composer disabled', async ({
  page,
  member,
  referral,
  network,
  openChat,
  addHistory,
}) => {
  await addHistory(2);
  await openChat(page, member);
  await expect(getMessage(page, 'Update 2')).toBeVisible();
  await waitForStoredRow(page, new RegExp(`^threads/${referral.id}`));

  await network.goOffline();
  await page.reload();
  await openReferral(page, referral.patientLast, 'Chat');

  await expect(getMessage(page, 'Update 2')).toBeVisible();
  await expect(getComposer(page)).not.toBeEditable();
  await expect(page.getByText("when you're back online")).toBeVisible();
});

test('a draft survives a reload', async ({
  page,
  member,
  referral,
  openChat,
}) => {
  await openChat(page, member);
  await getComposer(page).fill('Call the daughter first');
  await waitForStoredRow(page, new RegExp(`^unsent/${referral.id}`));

  await page.reload();
  await openReferral(page, referral.patientLast, 'Chat');

  await expect(getComposer(page)).toHaveValue('Call the daughter first');
});

test('catches up on missed messages after a reconnect', async ({
  page,
  member,
  network,
  openChat,
  addHistory,
}) => {
  await addHistory(1);
  await openChat(page, member);
  await expect(getMessage(page, 'Update 1')).toBeVisible();
  await network.goOffline();
  await addHistory(250);

  await network.goOnline();

  await expect(getMessage(page, 'Update 251')).toBeInViewport();
});

test('a message sent while the socket is down arrives once', async ({
  page,
  member,
  teammate,
  referral,
  network,
  openChat,
}) => {
  await openChat(page, member);
  await getComposer(page).fill('Orders are signed');

  await network.dropSockets();
  await clickButton(page, 'Send');

  await expect(getMessage(page, 'Orders are signed')).toBeVisible();
  await expect(page.getByText('Sending…')).toBeHidden();
  const { items } = await teammate.http.get(
    `/referrals/${referral.id}/messages`,
  );
  expect(items.map(message => message.text)).toEqual(['Orders are signed']);
});

test('scrolling to the top loads older messages and keeps the position', async ({
  page,
  member,
  openChat,
  addHistory,
}) => {
  await addHistory(120);
  await openChat(page, member);
  await getMessage(page, 'Update 120').hover();

  await page.mouse.wheel(0, -5000);

  await expect(getMessage(page, 'Update 70')).toBeAttached();
  await expect(getMessage(page, 'Update 72')).toBeInViewport();
});

test('a quote jumps to its original across a virtualized thread of 5,000', async ({
  page,
  member,
  teammate,
  referral,
  openChat,
  addHistory,
}) => {
  const messages = await addHistory(5000);
  await teammate.sendMessage(referral, 'See above', { replyTo: messages[99] });
  await openChat(page, member);

  await clickButton(page, 'In reply to Marcus Bell: Update 100');

  await expect(page.getByTestId('highlighted-message')).toHaveText(
    'Update 100',
  );
  await expect(getMessage(page, 'Update 100')).toBeInViewport();
  expect(await page.getByTestId('message').count()).toBeLessThan(100);
  await clickButton(page, 'Go to the latest message');
  await expect(getMessage(page, 'See above')).toBeInViewport();
});

test('the latest message stays in view above a reply preview', async ({
  page,
  member,
  addHistory,
  openChat,
}) => {
  await addHistory(30);
  await openChat(page, member);

  await chooseMessageAction(page, 'Update 30', 'Reply');

  await expect(getMessage(page, 'Update 30')).toBeInViewport({ ratio: 1 });
});

for (const laterMessageCount of [10, 30, 120]) {
  test(`a mention with ${laterMessageCount} later messages opens in view`, async ({
    page,
    member,
    teammate,
    referral,
    addHistory,
    signIn,
  }) => {
    await teammate.sendMessage(referral, 'Please call', { mentions: [member] });
    await addHistory(laterMessageCount);
    await signIn(page, member);
    await page.getByRole('tab', { name: /^Notifications/ }).click();

    await page.getByRole('button', { name: /Please call/ }).click();

    // The list must still show the message once the highlight has faded.
    await page.getByTestId('highlighted-message').waitFor();
    await page.getByTestId('highlighted-message').waitFor({ state: 'hidden' });
    await expect(getMessage(page, 'Please call')).toBeInViewport({ ratio: 1 });
  });
}
