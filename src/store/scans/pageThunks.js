import { v4 as createUuid } from 'uuid';

import { FULL_CROP } from '../../utils/cropGeometry';
import { selectUserId } from '../session/sessionSlice';
import { renderPage } from './renderPage';
import {
  getPageFileNames,
  pageAdded,
  pageRemoved,
  pageReplaced,
  scanRemoved,
  selectScan,
  selectScanFileNames,
} from './scansSlice';

/** Flushes first, so that the stored state never names a deleted file. */
export const removeUnusedFiles =
  fileNames =>
  async (_dispatch, getState, { device, flushStore }) => {
    await flushStore();
    const usedFileNames = selectScanFileNames(getState());
    await Promise.all(
      fileNames
        .filter(fileName => !usedFileNames.includes(fileName))
        .map(fileName => device.files.removeFile(fileName)),
    );
  };

/** Dispatches `action`, then deletes the files that it left unused. */
const commitChange =
  (action, newFileNames = []) =>
  (dispatch, getState) => {
    const previousFileNames = selectScanFileNames(getState());
    dispatch(action);
    return dispatch(removeUnusedFiles([...previousFileNames, ...newFileNames]));
  };

async function createPage(device, fileName, pageId) {
  try {
    const size = await device.images.getImageSize(fileName);
    return await renderPage(device, {
      id: pageId,
      source: { fileName, ...size },
      crop: FULL_CROP,
      rotation: 0,
    });
  } catch (error) {
    await device.files.removeFile(fileName);
    throw error;
  }
}

/** Adds the photo from `capturePhoto` as the last page. */
export const addPage =
  (referralId, capturePhoto) =>
  async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    const scan = selectScan(getState(), referralId);
    const page = await createPage(device, await capturePhoto(), createUuid());

    // The user can sign out or discard the scan while the photo is processed.
    const isAbandoned =
      selectUserId(getState()) !== userId ||
      (scan && !selectScan(getState(), referralId));
    const fileNames = getPageFileNames(page);
    if (isAbandoned) {
      await dispatch(removeUnusedFiles(fileNames));
      return;
    }
    const action = pageAdded({ referralId, clientId: createUuid(), page });
    await dispatch(commitChange(action, fileNames));
  };

const replacePage = (referralId, page) =>
  commitChange(pageReplaced({ referralId, page }), getPageFileNames(page));

/** The old page stays until the photo from `capturePhoto` is processed. */
export const retakePage =
  (referralId, pageId, capturePhoto) =>
  async (dispatch, _getState, { device }) => {
    const page = await createPage(device, await capturePhoto(), pageId);
    await dispatch(replacePage(referralId, page));
  };

const editPage =
  (referralId, editedPage) =>
  async (dispatch, _getState, { device }) => {
    const page = await renderPage(device, editedPage);
    await dispatch(replacePage(referralId, page));
  };

export const cropPage = (referralId, page, crop) =>
  editPage(referralId, { ...page, crop });

export const rotatePage = (referralId, page) =>
  editPage(referralId, { ...page, rotation: (page.rotation + 90) % 360 });

export const deletePage = (referralId, pageId) =>
  commitChange(pageRemoved({ referralId, pageId }));

export const discardScan = referralId => commitChange(scanRemoved(referralId));
