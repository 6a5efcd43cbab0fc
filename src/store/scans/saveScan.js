import { JPEG } from '../../utils/detectMimeType';
import { enqueueUpload } from '../uploads/uploadThunks';
import { removeUnusedFiles } from './pageThunks';
import { scanRemoved, selectScan } from './scansSlice';

/**
 * Hands the scan's pages to the upload queue, offline too. The scan is removed only once its upload
 * is on disk, so an app kill can leave both but never neither; `startScanRecovery` resolves that.
 */
export const saveScan = referralId => async (dispatch, getState) => {
  const { clientId, type, name, pages } = selectScan(getState(), referralId);
  const files = pages.map(({ output: { fileName, sizeBytes } }) => ({
    fileName,
    sizeBytes,
    mimeType: JPEG,
  }));
  await dispatch(
    enqueueUpload({ clientId, referralId, type, name, files, isScan: true }),
  );

  dispatch(scanRemoved(referralId));
  const workingFileNames = pages.flatMap(page => [
    page.source.fileName,
    page.thumbnail.fileName,
  ]);
  // The scan is saved either way: the next launch repeats a cleanup that fails.
  await dispatch(removeUnusedFiles(workingFileNames)).catch(() => {});
};
