import {
  markThreadRead,
  receiveLiveMessage,
} from '../../../src/store/chat/threadThunks';
import {
  recordsReceived,
  selectReferral,
} from '../../../src/store/referrals/recordsSlice';
import {
  buildMessage,
  buildMessages,
  createChatRuntime,
  REFERRAL_ID,
} from '../../support/chat';
import { buildRecord, USER } from '../../support/factories';

const receiveRecord = (lastMessageSequence, unreadCount) =>
  recordsReceived([
    buildRecord({
      referral: { id: REFERRAL_ID, lastMessageSequence, unreadCount },
    }),
  ]);
const receiveMessage = sequence => receiveLiveMessage(buildMessage(sequence));
const receiveOwnMessage = sequence =>
  receiveLiveMessage(buildMessage(sequence, { authorId: USER.id }));

// The thread starts with two messages, of which the second is unread.
test.each([
  ['a message', [receiveMessage(3)], 2],
  ['a repeated message', [receiveMessage(3), receiveMessage(3)], 2],
  ['a message that overtook another', [receiveMessage(4)], 3],
  [
    'a message that the record already counted',
    [receiveRecord(3, 2), receiveMessage(3)],
    2,
  ],
  [
    'a record that predates a message',
    [receiveMessage(3), receiveRecord(2, 1)],
    2,
  ],
  [
    'a record that predates a read',
    [markThreadRead(REFERRAL_ID, 2), receiveRecord(2, 1)],
    0,
  ],
  ['a read on another device', [receiveRecord(2, 0)], 0],
  ["the user's own message", [receiveOwnMessage(3)], 0],
  ['a late acknowledgement', [receiveMessage(4), receiveOwnMessage(3)], 1],
])('the unread count after %s', async (_name, actions, expectedCount) => {
  const { store } = await createChatRuntime({
    serverMessages: buildMessages(1, 2),
    unreadCount: 1,
  });

  for (const action of actions) {
    await store.dispatch(action);
  }

  expect(selectReferral(store.getState(), REFERRAL_ID).unreadCount).toBe(
    expectedCount,
  );
});
