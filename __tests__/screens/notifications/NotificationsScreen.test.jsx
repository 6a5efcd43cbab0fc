import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { NotificationsScreen } from '../../../src/screens/notifications/NotificationsScreen';
import { onlineChanged } from '../../../src/store/appStatusSlice';
import { refreshNotifications } from '../../../src/store/notifications/notificationThunks';
import { createTestRuntime } from '../../support/createTestRuntime';
import { TEAMMATE } from '../../support/factories';
import { getButton } from '../../support/interactions';
import {
  buildNotification,
  buildReplyNotification,
  LIST_ROUTE,
  loadNotifications,
  READ_ROUTE,
  serveNotifications,
} from '../../support/notifications';
import { renderScreen } from '../../support/renderWithProviders';

let runtime;

const renderTab = () => renderScreen(NotificationsScreen, runtime);
const listCards = () => screen.getAllByRole('button', { name: /Vasquez/ });
const fireListEvent = name =>
  act(async () => fireEvent(screen.getByTestId('notification-list'), name));

async function renderLoaded(notifications, pageSize) {
  await loadNotifications(runtime, notifications, pageSize);
  return renderTab();
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test.each([
  [
    'New referral. Eleanor Vasquez. Home health · Lakeside Rehab',
    buildNotification(),
  ],
  [
    'Marcus Bell replied. Eleanor Vasquez. Orders are signed',
    buildReplyNotification(),
  ],
  ['Marcus Bell mentioned you', buildReplyNotification({ kind: 'mention' })],
  [
    'Marcus Bell moved it to In review',
    buildNotification({
      kind: 'status',
      actorId: TEAMMATE.id,
      toStatus: 'in_review',
    }),
  ],
])('a card reads "%s"', async (expectedText, notification) => {
  await renderLoaded([notification]);

  expect(getButton(new RegExp(expectedText))).toBeOnTheScreen();
});

test('a tap on a reply opens its message', async () => {
  const reply = buildReplyNotification();
  const { onNavigate } = await renderLoaded([reply]);

  await userEvent.press(getButton(/replied/));

  expect(onNavigate.mock.calls[0][0]).toMatchObject({
    name: 'ReferralDetail',
    params: {
      referralId: reply.referralId,
      tab: 'chat',
      messageId: reply.messageId,
    },
  });
});

test('a tap marks only that notification read', async () => {
  await renderLoaded([buildReplyNotification(), buildNotification()]);

  await userEvent.press(getButton(/replied/));

  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('Mark all read sends no filter, to cover the pages that are not loaded', async () => {
  await renderLoaded([buildNotification(), buildNotification()]);

  await userEvent.press(getButton('Mark all read'));

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(runtime.server.getRequests(READ_ROUTE)[0].body).toEqual({});
});

test('a failed Mark all read says so and keeps the count', async () => {
  await renderLoaded([buildNotification()]);
  runtime.server.setError(READ_ROUTE, 503, { code: 'service_unavailable' });

  await userEvent.press(getButton('Mark all read'));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderLoaded([buildNotification(), buildNotification()], 1);

  await fireListEvent('endReached');

  expect(listCards()).toHaveLength(2);
});

test('a failed next page offers a retry', async () => {
  await loadNotifications(
    runtime,
    [buildNotification(), buildNotification()],
    1,
  );
  runtime.server.setError(LIST_ROUTE, 500);
  await renderTab();

  await fireListEvent('endReached');

  expect(getButton("Couldn't load more. Retry")).toBeOnTheScreen();
});

test('pulling refreshes the list', async () => {
  await renderLoaded([]);
  serveNotifications(runtime.server, [buildNotification()]);

  await fireListEvent('refresh');

  expect(listCards()).toHaveLength(1);
});

test('shows a skeleton until the first load', async () => {
  await renderTab();

  expect(screen.getByLabelText('Loading notifications')).toBeOnTheScreen();
});

test('Retry recovers from a failed first load', async () => {
  await runtime.store.dispatch(refreshNotifications());
  await renderTab();
  serveNotifications(runtime.server, []);

  await userEvent.press(getButton(/Retry|Try again/));

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('offline, the list is readable and Mark all read is disabled', async () => {
  await loadNotifications(runtime, [buildNotification()]);
  runtime.store.dispatch(onlineChanged(false));

  await renderTab();

  expect(listCards()).toHaveLength(1);
  expect(getButton('Mark all read')).toBeDisabled();
});
