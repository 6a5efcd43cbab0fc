import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { onlineChanged, syncStarted } from '../../../src/store/appStatusSlice';
import {
  outboxMessageChanged,
  selectOutbox,
} from '../../../src/store/chat/unsentSlice';
import { lockTimedOut, unlocked } from '../../../src/store/lockSlice';
import {
  buildMessage,
  createChatRuntime,
  LIST_ROUTE,
  REFERRAL_ID,
  sendText,
} from '../../support/chat';
import { USER } from '../../support/factories';
import { getButton, pressButton } from '../../support/interactions';
import { renderChat, renderChatTab } from '../../support/renderChat';

const openMenu = name =>
  act(async () => fireEvent(getButton(name), 'longPress'));

async function renderFailedMessage() {
  const runtime = await renderChat({ serverMessages: [] });
  await act(async () => {
    sendText(runtime, 'Orders are signed');
    const [message] = selectOutbox(runtime.store.getState(), REFERRAL_ID);
    const changes = { errorCode: 'rate_limited' };
    runtime.store.dispatch(outboxMessageChanged({ message, changes }));
  });
}

test('shows a skeleton while nothing is cached', async () => {
  const runtime = await createChatRuntime();
  runtime.server.deferResponse(LIST_ROUTE);

  await renderChatTab(runtime);

  expect(screen.getByLabelText('Loading messages')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  await renderChat({ serverMessages: [] });

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('loads the thread on Retry', async () => {
  const runtime = await createChatRuntime();
  runtime.server.setError(LIST_ROUTE, 500, {});
  await renderChatTab(runtime);
  runtime.server.setResponse(LIST_ROUTE, { items: [buildMessage(1)] });

  await pressButton('Retry');

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('warns when a cached thread could not be caught up', async () => {
  const { store, server } = await renderChat();
  server.setError(LIST_ROUTE, 500, {});

  await act(async () => store.dispatch(syncStarted()));

  expect(screen.getByText('Some messages may be missing')).toBeOnTheScreen();
});

test('explains a thread that is not cached while offline', async () => {
  await renderChat({ isOnline: false });

  expect(screen.getByText(/isn't saved on this phone/)).toBeOnTheScreen();
});

test('highlights only the names that notified someone', async () => {
  const text = '@Dana Whitfield ask @Marcus Bell';
  await renderChat({
    serverMessages: [buildMessage(1, { text, mentions: [USER.id] })],
  });

  expect(screen.getByTestId('mention')).toHaveTextContent('@Dana Whitfield');
});

test('copies a message', async () => {
  const { device } = await renderChat();
  await openMenu(/Message 1/);

  await pressButton('Copy');

  expect(device.controls.getClipboardText()).toBe('Message 1');
});

test('disables Reply while offline', async () => {
  const { store } = await renderChat();
  await act(async () => store.dispatch(onlineChanged(false)));

  await openMenu(/Message 1/);

  expect(getButton(/Reply/)).toBeDisabled();
});

test('says why a message was not sent', async () => {
  await renderFailedMessage();

  expect(screen.getByText(/Not sent\. Too many messages/)).toBeOnTheScreen();
});

test('shows a retried message as sending', async () => {
  await renderFailedMessage();

  await pressButton('Retry');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('deletes an unsent message', async () => {
  await renderFailedMessage();
  await openMenu(/Orders are signed/);

  await pressButton('Delete unsent message');

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('highlights a linked message only once the app is unlocked', async () => {
  const message = buildMessage(1);
  const runtime = await createChatRuntime({ serverMessages: [message] });
  runtime.store.dispatch(lockTimedOut());
  await renderChatTab(runtime, { id: message.id });
  expect(screen.queryByTestId('highlighted-message')).toBeNull();

  await act(async () => runtime.store.dispatch(unlocked()));

  const row = screen.getByTestId('highlighted-message');
  expect(within(row).getByText('Message 1')).toBeOnTheScreen();
});
