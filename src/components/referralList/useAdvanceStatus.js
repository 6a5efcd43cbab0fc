import { useState } from 'react';
import { useStore } from 'react-redux';

import { selectIsOnline } from '../../store/appStatusSlice';
import { useToast } from '../common';
import { useChangeStatus } from '../referral';

/** Moves a referral to the first of its allowed statuses, as a right swipe does. */
export function useAdvanceStatus() {
  const store = useStore();
  const { showToast } = useToast();
  const { requestStatusChange, isPending } = useChangeStatus();
  // The list recycles a row for other referrals, so `isPending` alone could mark the wrong one.
  const [referralId, setReferralId] = useState(null);

  function advanceStatus(referral) {
    if (selectIsOnline(store.getState())) {
      setReferralId(referral.id);
      requestStatusChange(referral, { to: referral.allowedStatuses[0] });
    } else {
      showToast({
        severity: 'warning',
        message: "You're offline. Reconnect to change a status.",
      });
    }
  }

  return { advanceStatus, pendingReferralId: isPending ? referralId : null };
}
