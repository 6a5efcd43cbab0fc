import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { SWIPE_THRESHOLD } from '../../../src/components/referralList/SwipeableRow';
import { InboxScreen } from '../../../src/screens/inbox/InboxScreen';
import { recordsReceived } from '../../../src/store/referrals/recordsSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildPage, buildRecord, USER } from '../../support/factories';
import { pressButton, pressRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderWithProviders';

const SEARCH_ROUTE = 'POST /referrals/search';

async function renderInbox({ referralFields, ...options } = {}) {
  const record = buildRecord({ referral: referralFields });
  const { referral } = record;
  const runtime = await createTestRuntime({ records: [record], ...options });
  const statusRoute = `POST /referrals/${referral.id}/status`;
  runtime.server.setResponse(SEARCH_ROUTE, buildPage([referral]));
  runtime.server.setResponse(statusRoute, { ...referral, version: 2 });
  const rendered = await renderScreen(InboxScreen, runtime);
  const getStatusRequests = () => runtime.server.getRequests(statusRoute);
  return { ...runtime, ...rendered, referral, getStatusRequests };
}

const swipeRow = (referral, translationX) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${referral.id}`), [
      { translationX },
    ]),
  );

const getRow = () => screen.getByRole('button', { name: /Vasquez/ });

test('shows cached referrals before the server answers', async () => {
  const runtime = await createTestRuntime({ records: [buildRecord()] });
  runtime.server.deferResponse(SEARCH_ROUTE);

  await renderScreen(InboxScreen, runtime);

  expect(getRow()).toBeOnTheScreen();
});

test('says so when the view is empty', async () => {
  const runtime = await createTestRuntime();
  runtime.server.setResponse(SEARCH_ROUTE, buildPage([]));

  await renderScreen(InboxScreen, runtime);

  expect(screen.getByText('No referrals in this view.')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  const runtime = await createTestRuntime();
  await renderScreen(InboxScreen, runtime);
  runtime.server.setResponse(SEARCH_ROUTE, buildPage([buildRecord().referral]));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getRow()).toBeOnTheScreen();
});

test('a tap opens the referral', async () => {
  const { onNavigate, referral } = await renderInbox();

  await userEvent.press(getRow());

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'ReferralDetail',
    params: { referralId: referral.id },
  });
});

test('a referral that arrives is listed', async () => {
  const { store } = await renderInbox();
  const record = buildRecord({ referral: { patientLast: 'Okafor' } });

  await act(async () => store.dispatch(recordsReceived([record])));

  expect(screen.getByText('Okafor')).toBeOnTheScreen();
});

test('a right swipe asks for the first allowed status', async () => {
  const { referral, getStatusRequests } = await renderInbox({
    referralFields: { allowedStatuses: ['pending_info', 'accepted'] },
  });

  await swipeRow(referral, SWIPE_THRESHOLD);

  expect(getStatusRequests()).toMatchObject([
    { body: { version: 1, to: 'pending_info' } },
  ]);
});

test.each([
  ['too short', {}, SWIPE_THRESHOLD - 1],
  ['offline', { isOnline: false }, SWIPE_THRESHOLD],
  ['final', { referralFields: { allowedStatuses: [] } }, SWIPE_THRESHOLD],
  [
    'an unconfirmed admission',
    { referralFields: { allowedStatuses: ['admitted'] } },
    SWIPE_THRESHOLD,
  ],
])('a swipe that is %s changes nothing', async (_name, options, distance) => {
  const { referral, getStatusRequests } = await renderInbox(options);

  await swipeRow(referral, distance);

  expect(getStatusRequests()).toEqual([]);
});

test('a screen reader can advance the status', async () => {
  const { getStatusRequests } = await renderInbox();

  await act(async () =>
    fireEvent(getRow(), 'accessibilityAction', {
      nativeEvent: { actionName: 'advance' },
    }),
  );

  expect(getStatusRequests()).toHaveLength(1);
});

test('the left-swipe menu is disabled with a reason while offline', async () => {
  const { referral } = await renderInbox({ isOnline: false });

  await swipeRow(referral, -SWIPE_THRESHOLD);

  expect(
    await screen.findAllByRole('button', {
      name: 'Unavailable while offline',
      disabled: true,
    }),
  ).toHaveLength(3);
});

test('Flag in the left-swipe menu adds a flag', async () => {
  const { referral, server } = await renderInbox();
  await swipeRow(referral, -SWIPE_THRESHOLD);

  await pressButton('Flag');
  await pressRadio('Clinical');
  await pressButton('Save');

  expect(
    server.getRequests(`POST /referrals/${referral.id}/flags`),
  ).toMatchObject([{ body: { kind: 'clinical' } }]);
});

test('a slow status change shows a spinner', async () => {
  const { referral, server } = await renderInbox();
  server.deferResponse(`POST /referrals/${referral.id}/status`);

  await swipeRow(referral, SWIPE_THRESHOLD);

  expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
});

test('the Mine chip searches for the user', async () => {
  const { server } = await renderInbox();

  await userEvent.press(screen.getByRole('radio', { name: 'Mine' }));

  expect(server.getRequests(SEARCH_ROUTE).pop().body.filters).toEqual({
    assigneeId: USER.id,
  });
});

test('pulling the list down searches again', async () => {
  const { server } = await renderInbox();

  await act(async () =>
    fireEvent(screen.getByTestId('referral-list'), 'refresh'),
  );

  expect(server.getRequests(SEARCH_ROUTE)).toHaveLength(2);
});
