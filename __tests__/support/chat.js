import { sendDraft } from '../../src/store/chat/sendThunks';
import { selectThread } from '../../src/store/chat/threadsSlice';
import { draftChanged } from '../../src/store/chat/unsentSlice';
import { markReferralOpened } from '../../src/store/referrals/recentReferralsSlice';
import { createTestRuntime } from './createTestRuntime';
import { buildId, buildPage, buildRecord, TEAMMATE, USER } from './factories';

export const REFERRAL_ID = buildId();
export const LIST_ROUTE = `GET /referrals/${REFERRAL_ID}/messages`;
export const READ_ROUTE = `POST /referrals/${REFERRAL_ID}/messages/read`;

export const buildMessage = (sequence, overrides) => ({
  id: buildId(),
  clientId: buildId(),
  referralId: REFERRAL_ID,
  sequence,
  authorId: TEAMMATE.id,
  text: `Message ${sequence}`,
  replyToId: null,
  replyTo: null,
  mentions: [],
  createdAt: '2026-03-02T15:00:00Z',
  editedAt: null,
  ...overrides,
});

export const listSequences = (first, last) =>
  Array.from({ length: last - first + 1 }, (_value, index) => first + index);

export const buildMessages = (first, last) =>
  listSequences(first, last).map(sequence => buildMessage(sequence));

/** The stored message that answers a `message.send` frame. */
export const buildAcknowledged = (sequence, { clientId, text }) =>
  buildMessage(sequence, { clientId, text, authorId: USER.id });

/** Pages `messages` as the server does. */
export function buildMessagePage(messages, { since, before, limit }) {
  const matches = messages.filter(
    ({ sequence }) =>
      sequence > (since ?? 0) && sequence < (before ?? Infinity),
  );
  const items =
    since === undefined ? matches.slice(-limit) : matches.slice(0, limit);
  return buildPage(items, matches.length > limit ? 'cursor' : null);
}

/** A runtime with one opened referral, whose server answers from `serverMessages`. Push to that array to add messages. */
export async function createChatRuntime({
  serverMessages = [],
  unreadCount = 0,
  ...options
} = {}) {
  const record = buildRecord({
    referral: {
      id: REFERRAL_ID,
      lastMessageSequence: serverMessages.length,
      unreadCount,
    },
  });
  const runtime = await createTestRuntime({ records: [record], ...options });
  runtime.server.setResponse(LIST_ROUTE, ({ params }) =>
    buildMessagePage(serverMessages, params),
  );
  runtime.server.setResponse(READ_ROUTE, ({ body }) => ({
    lastReadSequence: body.lastReadSequence,
    unreadCount: serverMessages.length - body.lastReadSequence,
    unreadNotificationCount: 0,
  }));
  runtime.store.dispatch(markReferralOpened(REFERRAL_ID));
  return { ...runtime, serverMessages, record };
}

export const getThreadSequences = ({ store }) =>
  selectThread(store.getState(), REFERRAL_ID).messages.map(
    message => message.sequence,
  );

export function sendText({ store }, text) {
  store.dispatch(draftChanged({ referralId: REFERRAL_ID, text }));
  store.dispatch(sendDraft(REFERRAL_ID));
}

export function connectSocket({ socket, socketServer }) {
  socket.connect();
  socketServer.acceptConnection();
}

export const pushMessage = ({ socketServer }, message) =>
  socketServer.sendFrame({ type: 'message.new', message });
