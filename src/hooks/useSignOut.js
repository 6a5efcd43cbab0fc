import { useDispatch } from 'react-redux';

import { useConfirm } from '../components/common';
import { signOut } from '../store/session/endSessionThunks';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  return async function confirmSignOut() {
    const isConfirmed = await confirm({
      icon: 'logout',
      title: 'Sign out?',
      message: 'Referrals and drafts will be removed from this phone.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(signOut());
    }
  };
}
