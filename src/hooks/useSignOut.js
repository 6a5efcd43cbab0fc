import { useDispatch, useStore } from 'react-redux';

import { useConfirm } from '../components/common';
import { signOut } from '../store/session/endSessionThunks';
import {
  countUnsentWork,
  selectReferralIdsWithWork,
} from '../store/unsentWork/unsentWorkSelectors';
import { selectUnsentUploads } from '../store/uploads/uploadSelectors';
import { formatUnsentWork } from '../utils/formatUnsentWork';

/** Returns a function that asks for confirmation, stating what unsent work is lost, then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const store = useStore();
  const confirm = useConfirm();

  return async function confirmSignOut() {
    const state = store.getState();
    const unsentWork = formatUnsentWork({
      ...countUnsentWork(state, selectReferralIdsWithWork(state)),
      fileCount: selectUnsentUploads(state).length,
    });
    const lossWarning = unsentWork && `${unsentWork} will be deleted. `;
    const isConfirmed = await confirm({
      icon: 'logout',
      title: 'Sign out?',
      message: `${lossWarning}Referrals will be removed from this phone.`,
      confirmLabel: unsentWork ? 'Delete and sign out' : 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signOut());
    }
  };
}
