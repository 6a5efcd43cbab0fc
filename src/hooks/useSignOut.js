import { useDispatch, useStore } from 'react-redux';

import { useConfirm } from '../components/common';
import { selectScans } from '../store/scans/scansSlice';
import { signOut } from '../store/session/endSessionThunks';
import { selectUnsentUploads } from '../store/uploads/uploadSelectors';
import { formatCount } from '../utils/formatNumber';

/** Such as "2 files waiting to upload and 3 unsaved scan pages", or an empty string. */
function formatUnsentWork(state) {
  const fileCount = selectUnsentUploads(state).length;
  const pageCount = selectScans(state).flatMap(scan => scan.pages).length;
  return [
    fileCount > 0 && `${formatCount(fileCount, 'file')} waiting to upload`,
    pageCount > 0 && formatCount(pageCount, 'unsaved scan page'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns a function that asks for confirmation, stating what unsent work is lost, then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();

  return async function confirmSignOut() {
    const unsentWork = formatUnsentWork(store.getState());
    const lossWarning = unsentWork && `${unsentWork} will be deleted. `;
    const isConfirmed = await confirm({
      icon: 'logout',
      title: 'Sign out?',
      message: `${lossWarning}Referrals and drafts will be removed from this phone.`,
      confirmLabel: unsentWork ? 'Delete and sign out' : 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signOut());
    }
  };
}
