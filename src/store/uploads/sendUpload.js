import { CANCELED } from '../../api/ApiError';
import * as documentsApi from '../../api/documents';
import { selectIsOnline } from '../appStatusSlice';
import { storeDocument } from '../documents/documentThunks';
import { refreshRecord } from '../referrals/referralThunks';
import { getPermanentFailureCode } from './retryPolicy';
import { activeUploadChanged } from './uploadActivitySlice';
import { UploadError } from './UploadError';
import { uploadAttemptFailed, uploadRefused } from './uploadQueueSlice';
import { getFileNames } from './uploadSelectors';

const SESSION_END_CODES = ['session_expired', 'access_ended', CANCELED];

async function checkFilesExist(device, upload) {
  const storedFileNames = await device.files.listFileNames();
  if (!getFileNames(upload).every(name => storedFileNames.includes(name))) {
    throw new UploadError('file_missing');
  }
}

const recordFailure = (clientId, error) => (dispatch, getState) => {
  const failureCode = getPermanentFailureCode(error);
  if (failureCode) {
    dispatch(uploadRefused({ clientId, failureCode }));
  } else if (selectIsOnline(getState())) {
    dispatch(uploadAttemptFailed({ clientId, failedAt: Date.now() }));
  }
};

/**
 * Makes one attempt and records a failure in the queue. Aborting `signal` records nothing.
 *
 * @returns {(dispatch: Function) => Promise<'confirmed' | 'failed' | 'aborted' | 'sessionEnded'>}
 */
export const sendUpload =
  (upload, { signal, onProgress }) =>
  async (dispatch, _getState, { client, device }) => {
    dispatch(activeUploadChanged(upload.clientId));
    try {
      await checkFilesExist(device, upload);
      const storedDocument = await documentsApi.uploadDocument(
        { client, device },
        upload,
        {
          signal,
          isBackground: true,
          onProgress,
        },
      );
      // Once the record is newer than the upload, an older response cannot drop the document from it.
      await dispatch(refreshRecord(upload.referralId));
      dispatch(storeDocument(storedDocument));
      return 'confirmed';
    } catch (error) {
      if (signal.aborted) {
        return 'aborted';
      }
      if (SESSION_END_CODES.includes(error.code)) {
        return 'sessionEnded';
      }
      dispatch(recordFailure(upload.clientId, error));
      return 'failed';
    } finally {
      dispatch(activeUploadChanged(null));
    }
  };
