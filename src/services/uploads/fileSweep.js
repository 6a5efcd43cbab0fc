import { selectScanFileNames } from '../../store/scans/scansSlice';
import { discardFiles } from '../../store/uploads/uploadThunks';

/**
 * Deletes what an app kill left behind: downloads, picked files and the copies of finished uploads.
 * It runs at launch only, before a screen can hold a file that the store does not name.
 */
export async function sweepOrphanFiles({ store, device }) {
  const fileNames = await device.files.listFileNames();
  const scanFileNames = selectScanFileNames(store.getState());
  await store.dispatch(
    discardFiles(fileNames.filter(name => !scanFileNames.includes(name))),
  );
}

export function startFileSweep(runtime) {
  // The next launch repeats a sweep that fails.
  sweepOrphanFiles(runtime).catch(() => {});
  return () => {};
}
