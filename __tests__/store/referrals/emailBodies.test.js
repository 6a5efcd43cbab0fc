import {
  fetchMissingEmailBodies,
  MAX_STORED_BODY_LENGTH,
  selectEmailBody,
  selectStoredBodies,
} from '../../../src/store/referrals/emailBodiesSlice';
import {
  markReferralOpened,
  RECENT_REFERRAL_LIMIT,
} from '../../../src/store/referrals/recentReferralsSlice';
import { relaunchRuntime } from '../../support/createTestRuntime';
import { buildId, buildRecord } from '../../support/factories';
import { buildEmail, createRecordRuntime } from '../../support/referralDetail';

async function fetchEmail() {
  const id = buildId();
  const email = buildEmail({ referralId: id });
  const runtime = await createRecordRuntime(
    buildRecord({ referral: { id }, emails: [email] }),
  );
  runtime.store.dispatch(markReferralOpened(id));
  await runtime.store.dispatch(fetchMissingEmailBodies(id));
  return { ...runtime, email };
}

test('does not fetch bodies that are in the store', async () => {
  const { store, server, path, referralId } = await fetchEmail();

  await store.dispatch(fetchMissingEmailBodies(referralId));

  expect(server.getRequests(`GET ${path}/emails`)).toHaveLength(1);
});

test('keeps bodies across a launch', async () => {
  const { email, ...runtime } = await fetchEmail();
  await runtime.store.dispatch((_dispatch, _getState, { flushStore }) =>
    flushStore(),
  );

  const { store } = await relaunchRuntime(runtime);

  expect(selectEmailBody(store.getState(), email)).toBe(email.bodyText);
});

test('drops the bodies of a referral that is no longer recent', async () => {
  const { store, email } = await fetchEmail();

  Array.from({ length: RECENT_REFERRAL_LIMIT }, buildId).forEach(id =>
    store.dispatch(markReferralOpened(id)),
  );

  expect(selectEmailBody(store.getState(), email)).toBeUndefined();
});

test('stores only the bodies that fit in the limit', () => {
  const bodies = {
    newest: 'a'.repeat(MAX_STORED_BODY_LENGTH - 5),
    older: 'b'.repeat(6),
    oldest: 'c'.repeat(5),
  };

  expect(Object.keys(selectStoredBodies(bodies))).toEqual(['newest', 'oldest']);
});
