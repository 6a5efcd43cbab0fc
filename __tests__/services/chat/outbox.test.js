import { REQUEST_TIMEOUT_MS } from '../../../src/api/client';
import { startOutbox } from '../../../src/services/chat/outbox';
import { startThreadSync } from '../../../src/services/chat/threadSync';
import { sessionExpired } from '../../../src/store/accountActions';
import { retryMessage } from '../../../src/store/chat/sendThunks';
import { catchUpThread } from '../../../src/store/chat/threadThunks';
import { selectDraft, selectOutbox } from '../../../src/store/chat/unsentSlice';
import { combineCleanups } from '../../../src/utils/combineCleanups';
import {
  buildAcknowledged,
  connectSocket,
  createChatRuntime,
  getThreadSequences,
  pushMessage,
  REFERRAL_ID,
  sendText,
} from '../../support/chat';
import {
  relaunchRuntime,
  resolveWithTimers,
} from '../../support/createTestRuntime';
import { buildPage, TEAMMATE, USER } from '../../support/factories';

let runtime;
let stopServices;

const getOutbox = () => selectOutbox(runtime.store.getState(), REFERRAL_ID);
const getFrames = () => runtime.socketServer.getReceivedFrames('message.send');
const flushWrites = () => jest.advanceTimersByTimeAsync(100);

function startChat() {
  stopServices = combineCleanups([
    startOutbox(runtime),
    startThreadSync(runtime),
  ]);
  connectSocket(runtime);
}

async function sendAndFlush(text) {
  sendText(runtime, text);
  await flushWrites();
}

async function reconnectSocket() {
  connectSocket(runtime);
  await flushWrites();
}

async function refuseMessage(code) {
  const { clientId } = getFrames()[0];
  runtime.socketServer.sendFrame({ type: 'error', code, clientId });
  await flushWrites();
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createChatRuntime();
  startChat();
});

afterEach(() => {
  stopServices();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('sends the trimmed text with its mentions', async () => {
  await sendAndFlush(' Thanks @Marcus Bell\n');

  expect(getFrames()).toEqual([
    {
      type: 'message.send',
      clientId: expect.any(String),
      referralId: REFERRAL_ID,
      text: 'Thanks @Marcus Bell',
      replyToId: null,
      mentions: [TEAMMATE.id],
    },
  ]);
});

test('a lost acknowledgement and a resend give one message', async () => {
  await sendAndFlush('Orders are signed');

  await reconnectSocket();
  pushMessage(runtime, buildAcknowledged(1, getFrames()[1]));

  expect(getFrames()[1]).toEqual(getFrames()[0]);
  expect(getThreadSequences(runtime)).toEqual([1]);
  expect(getOutbox()).toEqual([]);
});

test('takes a fetched page as the acknowledgement', async () => {
  await sendAndFlush('Orders are signed');
  runtime.serverMessages.push(buildAcknowledged(1, getFrames()[0]));

  await resolveWithTimers(runtime.store.dispatch(catchUpThread(REFERRAL_ID)));

  expect(getOutbox()).toEqual([]);
});

test('resends the same frame after an app kill, and restores no draft', async () => {
  await sendAndFlush('Orders are signed');
  const sentFrames = getFrames();
  stopServices();

  runtime = await relaunchRuntime(runtime);
  startChat();
  await flushWrites();

  expect(getFrames()).toEqual(sentFrames);
  expect(selectDraft(runtime.store.getState(), REFERRAL_ID).text).toBe('');
});

test('keeps an unsent message through session expiry', async () => {
  await sendAndFlush('Orders are signed');

  runtime.store.dispatch(sessionExpired());

  expect(getOutbox()).toHaveLength(1);
});

test('fails a message that is not acknowledged in time', async () => {
  await sendAndFlush('Orders are signed');

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getOutbox()[0].errorCode).toBe('timeout');
});

test('sends timed-out and waiting messages in order on reconnect', async () => {
  runtime.socket.disconnect();
  await sendAndFlush('First');
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await sendAndFlush('Second');

  await reconnectSocket();

  expect(getFrames().map(frame => frame.text)).toEqual(['First', 'Second']);
});

test('does not resend a refused message by itself', async () => {
  await sendAndFlush('Orders are signed');
  await refuseMessage('rate_limited');

  await reconnectSocket();

  expect(getFrames()).toHaveLength(1);
});

test('retries without the mention of a member who left', async () => {
  runtime.server.setResponse('GET /members', buildPage([USER]));
  await sendAndFlush('Thanks @Marcus Bell');
  await refuseMessage('invalid_mention');

  runtime.store.dispatch(retryMessage(getOutbox()[0]));
  await flushWrites();

  expect(getFrames()[1]).toEqual({ ...getFrames()[0], mentions: [] });
});

test('sends although the disk is full', async () => {
  stopServices();
  runtime.flushStore = () => Promise.reject(new Error('ENOSPC'));
  startChat();

  await sendAndFlush('Orders are signed');

  expect(getFrames()).toHaveLength(1);
});
