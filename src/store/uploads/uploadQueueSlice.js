import { createSlice } from '@reduxjs/toolkit';

import { getRetryDelay, MAX_UPLOAD_ATTEMPTS } from './retryPolicy';

/**
 * @typedef {{fileName: string, mimeType: string, sizeBytes: number}} UploadFile
 *
 * @typedef {object} Upload
 * @property {string} clientId
 * @property {string} referralId
 * @property {string} type
 * @property {string} name
 * @property {UploadFile[]} files One file, or the pages of a scan in order.
 * @property {boolean} isScan
 * @property {string} createdAt
 * @property {number} attemptCount Requests that were sent and failed.
 * @property {number | null} nextAttemptAt Epoch milliseconds. Null means as soon as possible.
 * @property {string | null} failureCode Set once the queue has stopped trying.
 */

const UNATTEMPTED = { attemptCount: 0, nextAttemptAt: null, failureCode: null };

// The state is {clientId: Upload}, so that each upload is persisted as a row of its own.
const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState: {},
  reducers: {
    uploadEnqueued(state, { payload: upload }) {
      state[upload.clientId] = { ...upload, ...UNATTEMPTED };
    },
    uploadAttemptFailed(state, { payload: { clientId, failedAt } }) {
      const upload = state[clientId];
      upload.attemptCount += 1;
      upload.nextAttemptAt = failedAt + getRetryDelay(upload.attemptCount);
      if (upload.attemptCount >= MAX_UPLOAD_ATTEMPTS) {
        upload.failureCode = 'upload_attempts_exhausted';
      }
    },
    uploadRefused(state, { payload: { clientId, failureCode } }) {
      state[clientId].failureCode = failureCode;
    },
    uploadRetried(state, { payload: clientId }) {
      Object.assign(state[clientId] ?? {}, UNATTEMPTED);
    },
    retryDelaysCleared(state) {
      Object.values(state).forEach(upload => {
        upload.nextAttemptAt = null;
      });
    },
    uploadRemoved(state, { payload: clientId }) {
      delete state[clientId];
    },
  },
});

export const uploadQueueReducer = uploadQueueSlice.reducer;
export const {
  uploadEnqueued,
  uploadAttemptFailed,
  uploadRefused,
  uploadRetried,
  retryDelaysCleared,
  uploadRemoved,
} = uploadQueueSlice.actions;
