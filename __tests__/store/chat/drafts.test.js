import {
  accountCleared,
  sessionExpired,
} from '../../../src/store/accountActions';
import {
  draftAppended,
  draftChanged,
  selectDraft,
  selectOutbox,
} from '../../../src/store/chat/unsentSlice';
import { referralsEvicted } from '../../../src/store/referrals/recentReferralsSlice';
import { referralsRemoved } from '../../../src/store/referrals/recordsSlice';
import { createChatRuntime, REFERRAL_ID, sendText } from '../../support/chat';
import { relaunchRuntime } from '../../support/createTestRuntime';
import { buildId } from '../../support/factories';

const getDraftText = ({ store }, referralId = REFERRAL_ID) =>
  selectDraft(store.getState(), referralId).text;

async function createRuntimeWithDraft(text) {
  const runtime = await createChatRuntime();
  runtime.store.dispatch(draftChanged({ referralId: REFERRAL_ID, text }));
  return runtime;
}

test('keeps a draft per referral', async () => {
  const runtime = await createRuntimeWithDraft('Call back');

  expect(getDraftText(runtime, buildId())).toBe('');
});

test('restores a draft after a relaunch', async () => {
  const runtime = await createRuntimeWithDraft('Call back');
  await runtime.flushStore();

  expect(getDraftText(await relaunchRuntime(runtime))).toBe('Call back');
});

test.each([
  ['session expiry', sessionExpired(), 'Call back'],
  ['cache eviction', referralsEvicted([REFERRAL_ID]), 'Call back'],
  ['sign-out', accountCleared(), ''],
  ['loss of access', referralsRemoved([REFERRAL_ID]), ''],
])('a draft after %s', async (_name, action, expectedText) => {
  const runtime = await createRuntimeWithDraft('Call back');

  runtime.store.dispatch(action);

  expect(getDraftText(runtime)).toBe(expectedText);
});

test.each([
  ['', 'Need orders'],
  ['Hello ', 'Hello\nNeed orders'],
  ['Need orders today', 'Need orders today'],
])('appends to the draft %j', async (typedText, expectedText) => {
  const runtime = await createRuntimeWithDraft(typedText);

  runtime.store.dispatch(
    draftAppended({ referralId: REFERRAL_ID, text: 'Need orders' }),
  );

  expect(getDraftText(runtime)).toBe(expectedText);
});

test.each([
  ['2,000 emoji', '😀'.repeat(2000), 1],
  ['2,000 characters and a line break', `${'a'.repeat(2000)}\n`, 1],
  ['2,001 characters', 'a'.repeat(2001), 0],
  ['only whitespace', ' \n ', 0],
])('submitting %s', async (_name, text, expectedCount) => {
  const runtime = await createChatRuntime();

  sendText(runtime, text);

  expect(selectOutbox(runtime.store.getState(), REFERRAL_ID)).toHaveLength(
    expectedCount,
  );
});
