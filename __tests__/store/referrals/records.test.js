import {
  markReferralOpened,
  selectRecentReferralIds,
} from '../../../src/store/referrals/recentReferralsSlice';
import {
  recordsReceived,
  referralsReceived,
  selectRecord,
  selectReferral,
} from '../../../src/store/referrals/recordsSlice';
import {
  changeStatus,
  refreshRecord,
} from '../../../src/store/referrals/referralThunks';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildId, buildRecord } from '../../support/factories';

let store;
let server;
let record;
let referral;

const getStoredReferral = () => selectReferral(store.getState(), referral.id);

beforeEach(async () => {
  record = buildRecord({ referral: { version: 2 } });
  referral = record.referral;
  ({ store, server } = await createTestRuntime({ records: [record] }));
});

test.each([{ version: 1 }, { updatedAt: '2026-03-02T14:59:59Z' }])(
  'a late response with %j does not replace newer data',
  staleFields => {
    store.dispatch(
      referralsReceived([{ ...referral, ...staleFields, openFlagCount: 9 }]),
    );

    expect(getStoredReferral()).toEqual(referral);
  },
);

test('a summary keeps the details that it does not carry', () => {
  const { dob, ...summary } = referral;

  store.dispatch(referralsReceived([{ ...summary, version: 3 }]));

  expect(getStoredReferral()).toMatchObject({ version: 3, dob });
});

test('an unchanged record keeps its identity', () => {
  const storedRecord = selectRecord(store.getState(), referral.id);

  store.dispatch(recordsReceived([JSON.parse(JSON.stringify(record))]));

  expect(selectRecord(store.getState(), referral.id)).toBe(storedRecord);
});

test('a status change sends the version that the user saw', async () => {
  const route = `POST /referrals/${referral.id}/status`;
  server.setResponse(route, { ...referral, version: 3 });

  await store.dispatch(changeStatus(referral, { to: 'in_review' }));

  expect(server.getRequests(route)[0].body).toEqual({
    version: 2,
    to: 'in_review',
  });
});

test("a version conflict loads the teammate's change", async () => {
  server.setError(`POST /referrals/${referral.id}/status`, 409, {
    code: 'version_conflict',
  });
  server.setResponse(`GET /referrals/${referral.id}/record`, {
    ...record,
    referral: { ...referral, status: 'accepted', version: 4 },
  });

  const change = store.dispatch(changeStatus(referral, { to: 'in_review' }));

  await expect(change).rejects.toMatchObject({ code: 'version_conflict' });
  expect(getStoredReferral().status).toBe('accepted');
});

test('a referral that answers 404 is dropped', async () => {
  server.setError(`GET /referrals/${referral.id}/record`, 404, {
    code: 'not_found',
  });

  await store.dispatch(refreshRecord(referral.id));

  expect(getStoredReferral()).toBeUndefined();
});

test('only the 20 referrals opened last are recent', () => {
  const ids = Array.from({ length: 21 }, buildId);

  ids.forEach(id => store.dispatch(markReferralOpened(id)));

  expect(selectRecentReferralIds(store.getState())).toEqual(
    ids.slice(1).reverse(),
  );
});

test('an older record adds its details to a newer summary', () => {
  const olderRecord = buildRecord({ referral: { dob: '1941-03-09' } });
  const { id, updatedAt } = olderRecord.referral;
  store.dispatch(referralsReceived([{ id, updatedAt, version: 2 }]));

  store.dispatch(recordsReceived([olderRecord]));

  expect(selectReferral(store.getState(), id)).toMatchObject({
    version: 2,
    dob: '1941-03-09',
  });
});
