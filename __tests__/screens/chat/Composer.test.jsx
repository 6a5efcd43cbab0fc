import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { selectOutbox } from '../../../src/store/chat/unsentSlice';
import { REFERRAL_ID } from '../../support/chat';
import { buildId, buildMember, TEAMMATE, USER } from '../../support/factories';
import { getButton, pressButton } from '../../support/interactions';
import { getInput, renderChat } from '../../support/renderChat';

// The Profiler reports a commit of any bubble, or of the list itself.
const mockOnListRender = jest.fn();
jest.mock('../../../src/screens/chat/thread/MessageList', () => {
  const { Profiler } = require('react');
  const { MessageList } = jest.requireActual(
    '../../../src/screens/chat/thread/MessageList',
  );
  return {
    MessageList: props => (
      <Profiler id="MessageList" onRender={mockOnListRender}>
        <MessageList {...props} />
      </Profiler>
    ),
  };
});

const getSentMessage = ({ store }) =>
  selectOutbox(store.getState(), REFERRAL_ID)[0];

async function startReply() {
  await act(async () => fireEvent(getButton(/Message 1/), 'longPress'));
  await pressButton('Reply');
}

test('typing re-renders no bubble', async () => {
  await renderChat();
  await userEvent.type(getInput(), 'Hi');
  expect(mockOnListRender).toHaveBeenCalled();
  mockOnListRender.mockClear();

  await userEvent.type(getInput(), ' @Marcus, orders are signed');

  expect(mockOnListRender).not.toHaveBeenCalled();
});

test('clears the input on Send', async () => {
  await renderChat();
  fireEvent.changeText(getInput(), 'Orders are signed');

  await pressButton('Send');

  expect(getInput()).toHaveDisplayValue('');
});

test('counts an emoji as one character near the limit', async () => {
  await renderChat();

  fireEvent.changeText(getInput(), '😀'.repeat(1900));

  expect(screen.getByText('1,900 / 2,000')).toBeOnTheScreen();
});

test('keeps text past the limit and says why Send is disabled', async () => {
  await renderChat();

  fireEvent.changeText(getInput(), 'a'.repeat(2003));

  expect(getInput()).toHaveDisplayValue('a'.repeat(2003));
  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText(/Remove 3 characters to send/)).toBeOnTheScreen();
});

test('is disabled with a reason while offline', async () => {
  await renderChat({ isOnline: false });

  expect(getInput()).toBeDisabled();
  expect(screen.getByText(/when you're back online/)).toBeOnTheScreen();
});

test("offers only the other active members of the referral's branch", async () => {
  const otherBranch = { displayName: 'Sam South', branchIds: [buildId()] };
  const removed = { displayName: 'Rita Gone', active: false };
  await renderChat({
    members: [USER, TEAMMATE, buildMember(otherBranch), buildMember(removed)],
  });

  await pressButton('Mention a teammate');

  expect(screen.getByLabelText('Teammates to mention')).toHaveTextContent(
    `MBMarcus BellMarketer · ${TEAMMATE.email}`,
  );
});

test('sends a picked mention', async () => {
  const runtime = await renderChat({ serverMessages: [] });
  await userEvent.type(getInput(), 'Thanks @be');
  await pressButton(/Marcus Bell/);

  await pressButton('Send');

  expect(getSentMessage(runtime)).toMatchObject({
    text: 'Thanks @Marcus Bell',
    mentions: [TEAMMATE.id],
  });
});

test('sends a reply with its quote', async () => {
  await renderChat();
  await startReply();
  fireEvent.changeText(getInput(), 'On it');

  await pressButton('Send');

  expect(getButton('In reply to Marcus Bell: Message 1')).toBeOnTheScreen();
});

test('sends no quote after Cancel reply', async () => {
  const runtime = await renderChat();
  await startReply();
  fireEvent.changeText(getInput(), 'On it');
  await pressButton('Cancel reply');

  await pressButton('Send');

  expect(getSentMessage(runtime).replyTo).toBeNull();
});
