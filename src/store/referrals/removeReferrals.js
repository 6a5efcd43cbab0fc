import { removeUnusedFiles } from '../scans/pageThunks';
import { selectScanFileNames } from '../scans/scansSlice';
import { workDiscarded } from '../unsentWork/discardedWorkSlice';
import { countUnsentWork } from '../unsentWork/unsentWorkSelectors';
import { referralsRemoved } from './recordsSlice';

/** Drops referrals that the user can no longer see, with their scans' files, and records the loss. */
export const removeReferrals = referralIds => (dispatch, getState) => {
  const counts = countUnsentWork(getState(), referralIds);
  const scanFileNames = selectScanFileNames(getState());
  if (counts.pageCount + counts.messageCount > 0) {
    dispatch(workDiscarded(counts));
  }
  dispatch(referralsRemoved(referralIds));
  if (counts.pageCount > 0) {
    // The next launch repeats a cleanup that fails.
    dispatch(removeUnusedFiles(scanFileNames)).catch(() => {});
  }
};
