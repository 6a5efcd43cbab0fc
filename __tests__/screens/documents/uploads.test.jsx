import { screen, userEvent } from '@testing-library/react-native';

import { UploadsScreen } from '../../../src/screens/documents/uploads/UploadsScreen';
import { UploadStatusBanner } from '../../../src/screens/documents/uploads/UploadStatusBanner';
import { uploadRefused } from '../../../src/store/uploads/uploadQueueSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import { queueDocument } from '../../support/documents';
import { buildId, buildRecord } from '../../support/factories';
import { renderScreen } from '../../support/renderWithProviders';

const RECORD = buildRecord();

/** A null failure code queues a waiting file. */
async function createRuntimeWithUploads(
  failureCodes,
  referralId = RECORD.referral.id,
) {
  const runtime = await createTestRuntime({ records: [RECORD] });
  for (const failureCode of failureCodes) {
    const clientId = await queueDocument(runtime, { referralId });
    runtime.store.dispatch(uploadRefused({ clientId, failureCode }));
  }
  return runtime;
}

describe('UploadStatusBanner', () => {
  test.each([
    [[null, null], '2 files waiting to upload'],
    [['upload_refused'], '1 file failed to upload'],
    [['upload_refused', null], '1 file failed to upload, 1 waiting'],
  ])('counts %j', async (failureCodes, expectedText) => {
    await renderScreen(
      UploadStatusBanner,
      await createRuntimeWithUploads(failureCodes),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is absent while the queue is empty', async () => {
    await renderScreen(UploadStatusBanner, await createRuntimeWithUploads([]));

    expect(screen.queryByText(/upload/)).toBeNull();
  });
});

describe('UploadsScreen', () => {
  test("leads to a file's referral", async () => {
    const { onNavigate } = await renderScreen(
      UploadsScreen,
      await createRuntimeWithUploads([null]),
    );

    await userEvent.press(screen.getByText(/Vasquez/));

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'ReferralDetail',
      params: { referralId: RECORD.referral.id, tab: 'documents' },
    });
  });

  test('offers Remove for a file whose referral is not visible', async () => {
    await renderScreen(
      UploadsScreen,
      await createRuntimeWithUploads(['referral_unavailable'], buildId()),
    );

    expect(screen.getByRole('button', { name: 'Remove' })).toBeEnabled();
  });
});
