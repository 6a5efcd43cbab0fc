import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectRecord } from '../referrals/recordsSlice';

export const selectUpload = (state, clientId) => state.uploadQueue[clientId];

/** Every entry of the queue, oldest first. */
export const selectUploads = createSelector(
  [state => state.uploadQueue],
  ({ _persist, ...uploads }) =>
    Object.values(uploads).sort((left, right) =>
      left.createdAt.localeCompare(right.createdAt),
    ),
);

/** After a lost response, the referral's record can list the document while it is still queued. */
const isOnServer = (state, { referralId, clientId }) =>
  selectRecord(state, referralId)?.documents?.some(
    storedDocument => storedDocument.clientId === clientId,
  );

export const selectConfirmedUpload = state =>
  selectUploads(state).find(upload => isOnServer(state, upload));

/** The uploads that the server is not known to have, oldest first. */
export const selectUnsentUploads = createSelector(
  [selectUploads, state => state.records],
  (uploads, records) =>
    uploads.filter(upload => !isOnServer({ records }, upload)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectWaitingUploads = createSelector(
  [selectUnsentUploads],
  uploads => uploads.filter(upload => !upload.failureCode),
);

export const selectWaitingUploadCount = state =>
  selectWaitingUploads(state).length;

export const selectFailedUploadCount = state =>
  selectUnsentUploads(state).length - selectWaitingUploadCount(state);

export const getFileNames = ({ files }) => files.map(file => file.fileName);

export const getTotalSize = files =>
  files.reduce((total, file) => total + file.sizeBytes, 0);

export const selectQueuedFileNames = state =>
  selectUploads(state).flatMap(getFileNames);
