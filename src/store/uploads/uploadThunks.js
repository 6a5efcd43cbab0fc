import { v4 as generateUuid } from 'uuid';

import { ApiError, CANCELED } from '../../api/ApiError';
import { MAX_UPLOAD_BYTES } from '../../constants/documentLimits';
import { DOCUMENT_TYPES } from '../../constants/labels';
import { selectUserId } from '../session/sessionSlice';
import { UploadError } from './UploadError';
import { uploadEnqueued, uploadRemoved } from './uploadQueueSlice';
import {
  getFileNames,
  getTotalSize,
  selectQueuedFileNames,
  selectUpload,
} from './uploadSelectors';

/**
 * Resolves to the upload's `clientId` once its entry is on disk. From then on the queue owns `files`;
 * after a rejection the caller still does. A blank `name` becomes the label of `type`.
 *
 * @param {Pick<import('./uploadQueueSlice').Upload, 'referralId' | 'type' | 'files'> & {name?: string, isScan?: boolean, clientId?: string}} upload
 */
export const enqueueUpload =
  ({
    referralId,
    type,
    files,
    name = '',
    isScan = false,
    clientId = generateUuid(),
  }) =>
  async (dispatch, getState, { flushStore }) => {
    if (!selectUserId(getState())) {
      throw new ApiError({ code: CANCELED });
    }
    if (getTotalSize(files) > MAX_UPLOAD_BYTES) {
      throw new UploadError('payload_too_large');
    }
    dispatch(
      uploadEnqueued({
        clientId,
        referralId,
        type,
        name: name.trim() || DOCUMENT_TYPES[type].label,
        files,
        isScan,
        createdAt: new Date().toISOString(),
      }),
    );
    try {
      await flushStore();
    } catch (cause) {
      dispatch(uploadRemoved(clientId));
      throw new UploadError('phone_storage_unavailable', { cause });
    }
    return clientId;
  };

/** Deletes those of `fileNames` that no upload needs. The next launch deletes any that remain. */
export const discardFiles =
  fileNames =>
  async (_dispatch, getState, { device }) => {
    const queuedFileNames = selectQueuedFileNames(getState());
    await Promise.allSettled(
      fileNames
        .filter(fileName => !queuedFileNames.includes(fileName))
        .map(fileName => device.files.removeFile(fileName)),
    );
  };

/** Deletes the files last, so that an entry on disk never names a deleted file. */
export const removeUpload =
  clientId =>
  async (dispatch, getState, { flushStore }) => {
    const upload = selectUpload(getState(), clientId);
    if (upload) {
      dispatch(uploadRemoved(clientId));
      await flushStore();
      await dispatch(discardFiles(getFileNames(upload)));
    }
  };
