import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Button, View } from 'react-native';

import { ChatTab } from '../../../src/screens/chat/ChatTab';
import { appStateChanged } from '../../../src/store/appStatusSlice';
import { receiveLiveMessage } from '../../../src/store/chat/threadThunks';
import { lockTimedOut, unlocked } from '../../../src/store/lockSlice';
import { selectReferral } from '../../../src/store/referrals/recordsSlice';
import {
  buildMessage,
  createChatRuntime,
  READ_ROUTE,
  REFERRAL_ID,
} from '../../support/chat';
import { dispatchAction, getButton } from '../../support/interactions';
import { renderChat } from '../../support/renderChat';
import { renderWithProviders } from '../../support/renderWithProviders';

const Stack = createNativeStackNavigator();

function ChatScreen({ navigation }) {
  return (
    <>
      <Button title="Open cover" onPress={() => navigation.push('Cover')} />
      <ChatTab referralId={REFERRAL_ID} />
    </>
  );
}

const getUnreadCount = ({ store }) =>
  selectReferral(store.getState(), REFERRAL_ID).unreadCount;

function receiveMessage(runtime) {
  const message = buildMessage(runtime.serverMessages.length + 1);
  runtime.serverMessages.push(message);
  return dispatchAction(runtime, receiveLiveMessage(message));
}

test('marks an opened thread read', async () => {
  const runtime = await renderChat({ unreadCount: 1 });

  expect(getUnreadCount(runtime)).toBe(0);
});

test('marks each arriving message read once', async () => {
  const runtime = await renderChat();

  await receiveMessage(runtime);

  expect(
    runtime.server.getRequests(READ_ROUTE).map(({ body }) => body),
  ).toEqual([{ lastReadSequence: 1 }, { lastReadSequence: 2 }]);
});

test.each([
  ['behind the lock', lockTimedOut()],
  ['in the background', appStateChanged('background')],
  ['in the app switcher', appStateChanged('inactive')],
])('leaves a message unread %s', async (_name, action) => {
  const runtime = await renderChat();
  await dispatchAction(runtime, action);

  await receiveMessage(runtime);

  expect(getUnreadCount(runtime)).toBe(1);
});

test('leaves a message unread under another screen', async () => {
  const runtime = await createChatRuntime();
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Cover" component={View} />
    </Stack.Navigator>,
    runtime,
  );
  await userEvent.press(getButton('Open cover'));

  await receiveMessage(runtime);

  expect(getUnreadCount(runtime)).toBe(1);
});

test('marks the thread read on unlocking', async () => {
  const runtime = await renderChat();
  await dispatchAction(runtime, lockTimedOut());
  await receiveMessage(runtime);

  await dispatchAction(runtime, unlocked());

  expect(getUnreadCount(runtime)).toBe(0);
});

test('counts new messages while the user reads earlier ones', async () => {
  const runtime = await renderChat();
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });

  await receiveMessage(runtime);

  expect(getButton('1 new message')).toBeOnTheScreen();
});
