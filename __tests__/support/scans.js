import { addPage } from '../../src/store/scans/pageThunks';
import { selectScan } from '../../src/store/scans/scansSlice';
import { createTestRuntime } from './createTestRuntime';
import { buildRecord } from './factories';

export const getPages = ({ store }, referralId) =>
  selectScan(store.getState(), referralId)?.pages ?? [];

export const createCapture =
  ({ device }) =>
  async () =>
    device.controls.addFile();

/** A runtime with one referral, whose unsaved scan has `pageCount` pages. */
export async function createScanRuntime({ pageCount = 0, ...options } = {}) {
  const record = buildRecord();
  const referralId = record.referral.id;
  const runtime = await createTestRuntime({ records: [record], ...options });
  for (let index = 0; index < pageCount; index += 1) {
    await runtime.store.dispatch(addPage(referralId, createCapture(runtime)));
  }
  return { runtime, referralId, pages: getPages(runtime, referralId) };
}
