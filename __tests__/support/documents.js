import { pageAdded } from '../../src/store/scans/scansSlice';
import { enqueueUpload } from '../../src/store/uploads/uploadThunks';
import { resolveWithTimers } from './createTestRuntime';
import { buildId, TEAMMATE } from './factories';

export const encodeText = text => [...Buffer.from(text, 'latin1')];

export const PDF_BYTES = encodeText('%PDF-1.7');
export const HEIC_BYTES = encodeText('\0\0\0\x18ftypheic');

export const buildDocument = overrides => ({
  id: buildId(),
  clientId: null,
  referralId: buildId(),
  name: 'Discharge packet',
  type: 'orders',
  mime: 'application/pdf',
  pages: 40,
  sizeBytes: 2048,
  uploadState: 'uploaded',
  isPasswordProtected: false,
  hasThumbnail: false,
  uploadedBy: TEAMMATE.id,
  createdAt: '2026-03-02T16:00:00Z',
  ...overrides,
});

/** Queues one PDF, or a scan if `pageCount` is given. Resolves to the `clientId`. */
export function queueDocument({ store, device }, { pageCount, ...overrides }) {
  const files = Array.from({ length: pageCount ?? 1 }, () => ({
    fileName: device.controls.addFile(),
    mimeType: pageCount ? 'image/jpeg' : 'application/pdf',
    sizeBytes: 1000,
  }));
  return resolveWithTimers(
    store.dispatch(
      enqueueUpload({
        type: 'orders',
        name: 'Signed orders',
        isScan: Boolean(pageCount),
        files,
        ...overrides,
      }),
    ),
  );
}

/**
 * Leaves every call of `device.files[methodName]` pending. Returns the list of their requests, each
 * with `resolve(response)` and `reject(error)`.
 */
export function deferTransfers(device, methodName) {
  const requests = [];
  jest.spyOn(device.files, methodName).mockImplementation(
    request =>
      new Promise((resolve, reject) => {
        requests.push({ ...request, resolve, reject });
        request.signal.addEventListener('abort', () =>
          reject(new Error('The transfer was aborted')),
        );
      }),
  );
  return requests;
}

export const buildJsonResponse = (status, data) => ({
  status,
  body: JSON.stringify(data),
});

/** Adds a page to the referral's unsaved scan. */
export function addScanPage({ store, device }, referralId) {
  const page = {
    id: buildId(),
    source: { fileName: device.controls.addFile() },
    output: { fileName: device.controls.addFile() },
    thumbnail: { fileName: device.controls.addFile() },
  };
  store.dispatch(pageAdded({ referralId, clientId: buildId(), page }));
}
