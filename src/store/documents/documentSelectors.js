import { createSelector } from '@reduxjs/toolkit';

import { PDF } from '../../utils/detectMimeType';
import { selectRecord } from '../referrals/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import { selectActiveClientId } from '../uploads/uploadActivitySlice';
import { getTotalSize, selectUnsentUploads } from '../uploads/uploadSelectors';

/**
 * A document on the server, or a queued one in the same shape. A queued document has `upload` instead
 * of `id`, and the `pages` of a queued PDF is null.
 *
 * @typedef {Partial<import('../../api/schema').components['schemas']['DocumentResponse']> & {
 *   upload?: import('../uploads/uploadQueueSlice').Upload,
 * }} DocumentItem
 */

function getUploadState(upload, activeClientId) {
  if (upload.failureCode) {
    return 'failed';
  }
  return upload.clientId === activeClientId ? 'uploading' : 'queued';
}

function buildQueuedItem(upload, activeClientId, userId) {
  const { clientId, referralId, name, type, createdAt, files } = upload;
  const mime = files[0].mimeType;
  return {
    clientId,
    referralId,
    name,
    type,
    createdAt,
    mime,
    pages: mime === PDF ? null : files.length,
    sizeBytes: getTotalSize(files),
    uploadState: getUploadState(upload, activeClientId),
    uploadedBy: userId,
    upload,
  };
}

/** The queued and failed documents of every referral, newest first. */
export const selectQueuedDocuments = createSelector(
  [selectUnsentUploads, selectActiveClientId, selectUserId],
  (uploads, activeClientId, userId) =>
    uploads
      .map(upload => buildQueuedItem(upload, activeClientId, userId))
      .reverse(),
);

/** A referral's queued documents, then its uploaded ones. Each document is listed once. */
export const selectReferralDocuments = createSelector(
  [
    selectQueuedDocuments,
    (state, referralId) => selectRecord(state, referralId)?.documents,
    (_state, referralId) => referralId,
  ],
  (queuedItems, storedDocuments, referralId) => [
    ...queuedItems.filter(item => item.referralId === referralId),
    ...(storedDocuments ?? []),
  ],
);

/** Finds a document by `documentId`, or by `clientId`, which it keeps when it is uploaded. */
export const selectDocument = (state, { referralId, documentId, clientId }) =>
  selectReferralDocuments(state, referralId).find(item =>
    documentId ? item.id === documentId : item.clientId === clientId,
  );
