import {
  catchUpThread,
  fetchOlderMessages,
  fetchThroughMessage,
  markThreadRead,
  receiveLiveMessage,
} from '../../../src/store/chat/threadThunks';
import { markReferralOpened } from '../../../src/store/referrals/recentReferralsSlice';
import {
  referralsRemoved,
  selectReferral,
} from '../../../src/store/referrals/recordsSlice';
import {
  buildMessage,
  buildMessages,
  createChatRuntime,
  getThreadSequences,
  LIST_ROUTE,
  listSequences,
  READ_ROUTE,
  REFERRAL_ID,
} from '../../support/chat';
import { relaunchRuntime } from '../../support/createTestRuntime';
import { buildId, buildPage } from '../../support/factories';

async function createLoadedRuntime(messageCount) {
  const serverMessages = buildMessages(1, messageCount);
  const runtime = await createChatRuntime({ serverMessages });
  await runtime.store.dispatch(catchUpThread(REFERRAL_ID));
  return runtime;
}

test('loads only the latest page of a long thread', async () => {
  const runtime = await createLoadedRuntime(120);

  expect(getThreadSequences(runtime)).toEqual(listSequences(71, 120));
});

test('prepends an older page', async () => {
  const runtime = await createLoadedRuntime(120);

  await runtime.store.dispatch(fetchOlderMessages(REFERRAL_ID));

  expect(getThreadSequences(runtime)).toEqual(listSequences(21, 120));
});

test.each([200, 650])(
  'catches up on %i missed messages in order',
  async count => {
    const runtime = await createLoadedRuntime(3);
    runtime.serverMessages.push(...buildMessages(4, 3 + count));

    await runtime.store.dispatch(catchUpThread(REFERRAL_ID));

    expect(getThreadSequences(runtime)).toEqual(listSequences(1, 3 + count));
  },
);

test('fetches a message that is many pages back', async () => {
  const runtime = await createLoadedRuntime(900);

  await runtime.store.dispatch(
    fetchThroughMessage(REFERRAL_ID, runtime.serverMessages[1].id),
  );

  expect(getThreadSequences(runtime)).toEqual(listSequences(1, 900));
});

test('reports a message that the thread does not have', async () => {
  const { store } = await createLoadedRuntime(60);

  expect(
    await store.dispatch(fetchThroughMessage(REFERRAL_ID, buildId())),
  ).toBe(false);
});

test('restores the cached thread after a relaunch', async () => {
  const runtime = await createLoadedRuntime(3);
  await runtime.flushStore();

  expect(getThreadSequences(await relaunchRuntime(runtime))).toEqual([1, 2, 3]);
});

test('drops a thread once 20 other referrals were opened', async () => {
  const runtime = await createLoadedRuntime(3);

  listSequences(1, 20).forEach(() =>
    runtime.store.dispatch(markReferralOpened(buildId())),
  );

  expect(getThreadSequences(runtime)).toEqual([]);
});

test('ignores a page for a referral that was removed meanwhile', async () => {
  const runtime = await createChatRuntime();
  const resolvePage = runtime.server.deferResponse(LIST_ROUTE);
  const request = runtime.store.dispatch(catchUpThread(REFERRAL_ID));

  runtime.store.dispatch(referralsRemoved([REFERRAL_ID]));
  resolvePage(buildPage(buildMessages(1, 2)));
  await request;

  expect(getThreadSequences(runtime)).toEqual([]);
});

test('keeps a message unread that overtook the read response', async () => {
  const { store, server } = await createLoadedRuntime(3);
  const resolveRead = server.deferResponse(READ_ROUTE);
  const request = store.dispatch(markThreadRead(REFERRAL_ID, 3));

  store.dispatch(receiveLiveMessage(buildMessage(4)));
  resolveRead({ lastReadSequence: 3, unreadCount: 0 });
  await request;

  expect(selectReferral(store.getState(), REFERRAL_ID).unreadCount).toBe(1);
});
