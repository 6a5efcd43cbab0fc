import { scanRemoved, selectScans } from '../../store/scans/scansSlice';
import { selectUpload } from '../../store/uploads/uploadSelectors';

/**
 * Completes a Save that an app kill interrupted: removes each scan that is already in the queue.
 * Starts before the file sweep, which then deletes the scan's source photos.
 */
export function startScanRecovery({ store }) {
  for (const { clientId, referralId } of selectScans(store.getState())) {
    if (selectUpload(store.getState(), clientId)) {
      store.dispatch(scanRemoved(referralId));
    }
  }
  return () => {};
}
