import { startThreadSync } from '../../../src/services/chat/threadSync';
import { catchUpThread } from '../../../src/store/chat/threadThunks';
import {
  markReferralOpened,
  referralsEvicted,
} from '../../../src/store/referrals/recentReferralsSlice';
import {
  referralsReceived,
  selectReferral,
} from '../../../src/store/referrals/recordsSlice';
import { syncCompleted } from '../../../src/store/session/sessionSlice';
import {
  buildMessage,
  buildMessages,
  connectSocket,
  createChatRuntime,
  getThreadSequences,
  LIST_ROUTE,
  listSequences,
  pushMessage,
  REFERRAL_ID,
} from '../../support/chat';

let runtime;
let store;
let stopSync;

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const getUnreadCount = () =>
  selectReferral(store.getState(), REFERRAL_ID).unreadCount;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createChatRuntime({ serverMessages: buildMessages(1, 2) });
  store = runtime.store;
  await store.dispatch(catchUpThread(REFERRAL_ID));
  stopSync = startThreadSync(runtime);
  connectSocket(runtime);
});

afterEach(() => {
  stopSync();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('appends a live message without a request', async () => {
  pushMessage(runtime, buildMessage(3));
  await flushRequests();

  expect(getThreadSequences(runtime)).toEqual([1, 2, 3]);
  expect(runtime.server.getRequests(LIST_ROUTE)).toHaveLength(1);
});

test('fetches the 200 messages that a live message overtook', async () => {
  runtime.serverMessages.push(...buildMessages(3, 203));

  pushMessage(runtime, runtime.serverMessages[202]);
  await flushRequests();

  expect(getThreadSequences(runtime)).toEqual(listSequences(1, 203));
});

test("counts a teammate's message as unread", () => {
  pushMessage(runtime, buildMessage(3));

  expect(getUnreadCount()).toBe(1);
});

test('caches no message of a referral that is not recent', () => {
  store.dispatch(referralsEvicted([REFERRAL_ID]));

  pushMessage(runtime, buildMessage(3));

  expect(getThreadSequences(runtime)).toEqual([]);
});

test('caches the thread of a referral that is opened', async () => {
  store.dispatch(referralsEvicted([REFERRAL_ID]));

  store.dispatch(markReferralOpened(REFERRAL_ID));
  await flushRequests();

  expect(getThreadSequences(runtime)).toEqual([1, 2]);
});

test('catches up a cached thread that a sync found incomplete', async () => {
  runtime.serverMessages.push(buildMessage(3));
  store.dispatch(
    referralsReceived([{ ...runtime.record.referral, lastMessageSequence: 3 }]),
  );

  store.dispatch(syncCompleted(Date.now()));
  await flushRequests();

  expect(getThreadSequences(runtime)).toEqual([1, 2, 3]);
});
