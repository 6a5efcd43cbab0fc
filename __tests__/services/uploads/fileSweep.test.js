import { sweepOrphanFiles } from '../../../src/services/uploads/fileSweep';
import { createTestRuntime } from '../../support/createTestRuntime';
import { addScanPage, queueDocument } from '../../support/documents';
import { buildId } from '../../support/factories';

test.each([
  [
    'deletes a file that nothing names',
    ({ device }) => device.controls.addFile(),
    0,
  ],
  [
    'spares a queued file',
    runtime => queueDocument(runtime, { referralId: buildId() }),
    1,
  ],
  [
    "spares the three files of an unsaved scan's page",
    runtime => addScanPage(runtime, buildId()),
    3,
  ],
])('%s', async (_title, createFiles, expectedFileCount) => {
  const runtime = await createTestRuntime();
  await createFiles(runtime);

  await sweepOrphanFiles(runtime);

  expect(await runtime.device.files.listFileNames()).toHaveLength(
    expectedFileCount,
  );
});
