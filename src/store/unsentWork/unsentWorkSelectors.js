import {
  selectDraft,
  selectOutbox,
  selectUnsentReferralIds,
} from '../chat/unsentSlice';
import { selectScanPageCount, selectScans } from '../scans/scansSlice';

/** The referrals that have an unsaved scan, a draft or an unsent message. */
export const selectReferralIdsWithWork = state => [
  ...new Set([
    ...selectScans(state).map(scan => scan.referralId),
    ...selectUnsentReferralIds(state),
  ]),
];

/** A draft counts as one unsent message. */
export function countUnsentWork(state, referralIds) {
  const counts = { pageCount: 0, messageCount: 0 };
  for (const referralId of referralIds) {
    const draftCount = selectDraft(state, referralId).text.trim() ? 1 : 0;
    counts.pageCount += selectScanPageCount(state, referralId);
    counts.messageCount += selectOutbox(state, referralId).length + draftCount;
  }
  return counts;
}
