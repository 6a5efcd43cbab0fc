import { createSelector, createSlice } from '@reduxjs/toolkit';

import { referralsRemoved } from '../referrals/recordsSlice';

export const MAX_SCAN_PAGES = 30;

/**
 * @typedef {import('../../device/types').StoredImage} StoredImage
 *
 * @typedef {object} ScanPage
 * @property {string} id
 * @property {StoredImage} source The photo as taken. Every edit starts from it.
 * @property {import('../../utils/cropGeometry').Crop} crop In the orientation of `source`.
 * @property {0 | 90 | 180 | 270} rotation Clockwise, applied after `crop`.
 * @property {StoredImage & {sizeBytes: number}} output The edited page, which is shown and uploaded.
 * @property {StoredImage} thumbnail A small copy of `output`, so that a strip does not decode 30 full pages.
 *
 * @typedef {object} Scan
 * @property {string} referralId
 * @property {string} clientId Becomes the upload's `clientId`, so that a scan is queued at most once.
 * @property {ScanPage[]} pages Never empty.
 * @property {string | null} type
 * @property {string} name
 */

const findPageIndex = (scan, pageId) =>
  scan?.pages.findIndex(page => page.id === pageId) ?? -1;

// The state is {referralId: Scan}: the pages that the user has taken but not saved.
const scansSlice = createSlice({
  name: 'scans',
  initialState: {},
  reducers: {
    /** `clientId` is used only if `page` starts a scan. */
    pageAdded(state, { payload: { referralId, clientId, page } }) {
      state[referralId] ??= {
        referralId,
        clientId,
        pages: [],
        type: null,
        name: '',
      };
      if (state[referralId].pages.length < MAX_SCAN_PAGES) {
        state[referralId].pages.push(page);
      }
    },
    pageReplaced(state, { payload: { referralId, page } }) {
      const index = findPageIndex(state[referralId], page.id);
      if (index >= 0) {
        state[referralId].pages[index] = page;
      }
    },
    pageMoved(state, { payload: { referralId, from, to } }) {
      const pages = state[referralId]?.pages;
      pages?.splice(to, 0, ...pages.splice(from, 1));
    },
    pageRemoved(state, { payload: { referralId, pageId } }) {
      const index = findPageIndex(state[referralId], pageId);
      if (index < 0) {
        return;
      }
      state[referralId].pages.splice(index, 1);
      if (state[referralId].pages.length === 0) {
        delete state[referralId];
      }
    },
    /** `changes` holds `type` or `name`. */
    scanDetailsChanged(state, { payload: { referralId, changes } }) {
      Object.assign(state[referralId] ?? {}, changes);
    },
    scanRemoved(state, { payload: referralId }) {
      delete state[referralId];
    },
  },
  extraReducers: builder => {
    builder.addCase(referralsRemoved, (state, { payload: referralIds }) => {
      referralIds.forEach(referralId => delete state[referralId]);
    });
  },
});

export const scansReducer = scansSlice.reducer;
export const {
  pageAdded,
  pageReplaced,
  pageMoved,
  pageRemoved,
  scanDetailsChanged,
  scanRemoved,
} = scansSlice.actions;

export const getPageFileNames = page => [
  page.source.fileName,
  page.output.fileName,
  page.thumbnail.fileName,
];

/** @returns {Scan | undefined} */
export const selectScan = (state, referralId) => state.scans[referralId];

export const selectScanPageCount = (state, referralId) =>
  selectScan(state, referralId)?.pages.length ?? 0;

/** Every unsaved scan. */
export const selectScans = createSelector(
  [state => state.scans],
  ({ _persist, ...scans }) => Object.values(scans),
);

/** The files of every unsaved scan: three for each page. */
export const selectScanFileNames = createSelector([selectScans], scans =>
  scans.flatMap(scan => scan.pages).flatMap(getPageFileNames),
);
