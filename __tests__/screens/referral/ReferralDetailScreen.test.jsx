import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { selectRecentReferralIds } from '../../../src/store/referrals/recentReferralsSlice';
import {
  referralsReceived,
  referralsRemoved,
} from '../../../src/store/referrals/recordsSlice';
import { buildRecord } from '../../support/factories';
import {
  buildFlag,
  createRecordRuntime,
  openRecord,
  renderDetail,
} from '../../support/referralDetail';

const UNAVAILABLE_TITLE = 'This referral is no longer available';
const findName = () =>
  screen.findByRole('heading', { name: 'Eleanor Vasquez' });

/** A runtime that knows `record` only as a search result. */
async function createSummaryRuntime(options) {
  const record = buildRecord();
  const runtime = await createRecordRuntime(record, {
    records: [],
    ...options,
  });
  const { dob, diagnoses, eligibility, ...summary } = record.referral;
  runtime.store.dispatch(referralsReceived([summary]));
  return runtime;
}

test('shows a summary while the record loads', async () => {
  const runtime = await createSummaryRuntime();
  runtime.server.deferResponse(`GET ${runtime.path}/record`);

  await renderDetail(runtime);

  expect(await findName()).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading referral')).toBeOnTheScreen();
});

test('says offline that the details of a summary are not saved', async () => {
  await renderDetail(await createSummaryRuntime({ isOnline: false }));

  expect(screen.getByText(/aren't saved on this phone/)).toBeOnTheScreen();
});

test('keeps the cached record when the request fails', async () => {
  const runtime = await createRecordRuntime(buildRecord());
  runtime.server.setError(`GET ${runtime.path}/record`, 500, {});

  await renderDetail(runtime);

  expect(screen.getByText('Heart failure, unspecified')).toBeOnTheScreen();
});

test('loads an uncached referral on Retry', async () => {
  const record = buildRecord();
  const runtime = await createRecordRuntime(record, { records: [] });
  runtime.server.setError(`GET ${runtime.path}/record`, 500, {});
  await renderDetail(runtime);
  runtime.server.setResponse(`GET ${runtime.path}/record`, record);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findName()).toBeOnTheScreen();
});

test('says that a referral the server refuses is unavailable', async () => {
  const runtime = await createRecordRuntime(buildRecord(), { records: [] });
  runtime.server.setError(`GET ${runtime.path}/record`, 404, {
    code: 'not_found',
  });

  await renderDetail(runtime);

  expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
});

test('says that a referral removed while open is unavailable', async () => {
  const { store, referralId } = await openRecord(buildRecord());

  await act(async () => store.dispatch(referralsRemoved([referralId])));

  expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
});

test('marks the referral as recently opened', async () => {
  const { store, referralId } = await openRecord(buildRecord());

  expect(selectRecentReferralIds(store.getState())).toEqual([referralId]);
});

test('counts only open flags on the tab', async () => {
  await openRecord(
    buildRecord({ flags: [buildFlag(), buildFlag({ open: false })] }),
  );

  expect(screen.getByRole('tab', { name: 'Flags, 1' })).toBeOnTheScreen();
});

test('has no Change status for a final referral', async () => {
  await openRecord(
    buildRecord({ referral: { status: 'admitted', allowedStatuses: [] } }),
  );

  expect(screen.queryByRole('button', { name: 'Change status' })).toBeNull();
});

test('disables Change status offline, with the reason', async () => {
  await openRecord(buildRecord(), { isOnline: false });

  expect(screen.getByRole('button', { name: 'Change status' })).toBeDisabled();
  expect(screen.getByText("Status can't be changed offline")).toBeOnTheScreen();
});

test('opens Chat from the header, which counts unread messages', async () => {
  await openRecord(
    buildRecord({ referral: { lastMessageSequence: 2, unreadCount: 2 } }),
  );

  await userEvent.press(
    screen.getByRole('button', { name: 'Open chat, 2 unread' }),
  );

  expect(screen.getByRole('tab', { name: /^Chat/ })).toBeSelected();
});

test('collapses the summary on the Chat tab', async () => {
  await openRecord(buildRecord(), { tab: 'chat' });

  expect(screen.getByText('R-10482 · New')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Status: New')).toBeNull();
});

describe('on a short window', () => {
  const initialWindow = Dimensions.get('window');

  beforeEach(() =>
    Dimensions.set({
      window: { width: 320, height: 568, scale: 2, fontScale: 1 },
    }),
  );
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test('shows the summary on the Details tab', async () => {
    await openRecord(buildRecord(), { tab: 'details' });

    expect(screen.getByLabelText('Status: New')).toBeOnTheScreen();
  });

  test('collapses the summary on the Flags tab', async () => {
    await openRecord(buildRecord(), { tab: 'flags' });

    expect(screen.queryByLabelText('Status: New')).toBeNull();
  });
});
