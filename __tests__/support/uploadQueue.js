import { startAccessMonitor } from '../../src/services/session/accessMonitor';
import { startUploadQueue } from '../../src/services/uploads/uploadQueue';
import { onlineChanged } from '../../src/store/appStatusSlice';
import { selectReferralDocuments } from '../../src/store/documents/documentSelectors';
import { selectUploads } from '../../src/store/uploads/uploadSelectors';
import { combineCleanups } from '../../src/utils/combineCleanups';
import {
  buildDocument,
  buildJsonResponse,
  deferTransfers,
  queueDocument,
} from './documents';

/** Long enough for persistence, which yields to the event loop between rows. */
const FLUSH_DURATION_MS = 200;

export const flushWrites = () =>
  jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS);

/** Runs the upload queue on fake timers. Each upload stays in `requests` until the test answers it. */
export function startTestQueue(runtime, referralId) {
  const { store, device } = runtime;
  const requests = deferTransfers(device, 'uploadFiles');
  const getLastRequest = () => requests[requests.length - 1];

  async function sendResponse(response) {
    getLastRequest().resolve(response);
    await flushWrites();
  }

  return {
    requests,
    sendResponse,
    stop: combineCleanups([
      startAccessMonitor(runtime),
      startUploadQueue(runtime),
    ]),
    getUploads: () => selectUploads(store.getState()),
    getItems: () => selectReferralDocuments(store.getState(), referralId),
    async addUpload(overrides) {
      const clientId = await queueDocument(runtime, {
        referralId,
        ...overrides,
      });
      await flushWrites();
      return clientId;
    },
    confirmUpload(status = 201) {
      const { clientId } = getLastRequest().fields;
      return sendResponse(
        buildJsonResponse(status, buildDocument({ clientId, referralId })),
      );
    },
    /** Does not advance the clock, so that a retry delay can be measured from here. */
    async dropConnection() {
      getLastRequest().reject(new Error('The upload received no response'));
      await jest.advanceTimersByTimeAsync(0);
    },
    async setOnline(isOnline) {
      store.dispatch(onlineChanged(isOnline));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
