import { screen, waitFor } from '@testing-library/react-native';

import { DiscardedWorkDialog } from '../../../src/components/app/DiscardedWorkDialog';
import { sendDraft } from '../../../src/store/chat/sendThunks';
import { draftChanged } from '../../../src/store/chat/unsentSlice';
import { refreshRecord } from '../../../src/store/referrals/referralThunks';
import { syncOfflineCache } from '../../../src/store/referrals/syncOfflineCache';
import { expireSession } from '../../../src/store/session/endSessionThunks';
import { relaunchRuntime, signIn } from '../../support/createTestRuntime';
import { addScanPage } from '../../support/documents';
import { buildId } from '../../support/factories';
import { dispatchAction, pressButton } from '../../support/interactions';
import { renderWithProviders } from '../../support/renderWithProviders';
import { createScanRuntime } from '../../support/scans';

let runtime;
let referralId;

const renderDialog = () =>
  renderWithProviders(<DiscardedWorkDialog />, runtime);
const queryTitle = () => screen.queryByText("Some of your work wasn't sent");

beforeEach(async () => {
  ({ runtime, referralId } = await createScanRuntime());
  runtime.server.setResponse('GET /offline-snapshot', { items: [] });
  runtime.server.setError(`GET /referrals/${referralId}/record`, 404, {
    code: 'not_found',
  });
});

test('shows nothing when the referral had no unsent work', async () => {
  await renderDialog();

  await dispatchAction(runtime, refreshRecord(referralId));

  expect(queryTitle()).toBeNull();
});

test('counts the unsent messages and the draft', async () => {
  await dispatchAction(
    runtime,
    draftChanged({ referralId, text: 'Orders are signed' }),
  );
  await dispatchAction(runtime, sendDraft(referralId));
  await dispatchAction(runtime, draftChanged({ referralId, text: 'Also' }));
  await renderDialog();

  await dispatchAction(runtime, refreshRecord(referralId));

  expect(screen.getByText(/deleted 2 unsent messages/)).toBeOnTheScreen();
});

describe('with an unsaved scan', () => {
  beforeEach(() => addScanPage(runtime, referralId));

  test.each([
    ['a 404', () => refreshRecord(referralId)],
    ['a snapshot without the referral', syncOfflineCache],
  ])('counts its pages after %s', async (_name, createThunk) => {
    await renderDialog();

    await dispatchAction(runtime, createThunk());

    expect(screen.getByText(/deleted 1 unsaved scan page/)).toBeOnTheScreen();
  });

  test("deletes its files, and no other scan's", async () => {
    addScanPage(runtime, buildId());

    await dispatchAction(runtime, refreshRecord(referralId));

    await waitFor(async () =>
      expect(await runtime.device.files.listFileNames()).toHaveLength(3),
    );
  });

  test('notices access that ended while the session was expired', async () => {
    await dispatchAction(runtime, expireSession());
    await signIn(runtime);
    await renderDialog();

    await dispatchAction(runtime, syncOfflineCache());

    expect(queryTitle()).toBeOnTheScreen();
  });

  test('still shows after a relaunch', async () => {
    await dispatchAction(runtime, refreshRecord(referralId));
    await runtime.flushStore();
    runtime = await relaunchRuntime(runtime);

    await renderDialog();

    expect(queryTitle()).toBeOnTheScreen();
  });

  test('OK closes it', async () => {
    await dispatchAction(runtime, refreshRecord(referralId));
    await renderDialog();

    await pressButton('OK');

    expect(queryTitle()).toBeNull();
  });
});
