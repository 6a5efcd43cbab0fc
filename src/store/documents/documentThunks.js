import * as documentsApi from '../../api/documents';
import { recordUpdated, selectRecord } from '../referrals/recordsSlice';
import { refreshRecord } from '../referrals/referralThunks';

/** Puts `storedDocument` in its referral's record, in place of an earlier copy. */
export const storeDocument = storedDocument => (dispatch, getState) => {
  const { id, referralId } = storedDocument;
  const cachedDocuments = selectRecord(getState(), referralId)?.documents;
  if (cachedDocuments) {
    const documents = cachedDocuments.some(cached => cached.id === id)
      ? cachedDocuments.map(cached =>
          cached.id === id ? storedDocument : cached,
        )
      : [storedDocument, ...cachedDocuments];
    dispatch(recordUpdated({ referralId, changes: { documents } }));
  }
};

/** The refetch brings the checklist, which depends on the documents' types. */
export const changeDocumentType =
  (documentId, type) =>
  async (dispatch, _getState, { client }) => {
    const changedDocument = await documentsApi.updateDocument(
      client,
      documentId,
      { type },
    );
    dispatch(storeDocument(changedDocument));
    dispatch(refreshRecord(changedDocument.referralId));
  };

/** Resolves to the `fileName` of a local copy, which the caller must discard. */
export const downloadDocument =
  (documentId, options) =>
  (_dispatch, _getState, { client, device }) =>
    documentsApi.downloadDocument({ client, device }, documentId, options);
