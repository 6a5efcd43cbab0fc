import { useState } from 'react';
import { useStore } from 'react-redux';

import { REFERRAL_STATUSES } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { selectIsOnline } from '../../store/appStatusSlice';
import { changeStatus } from '../../store/referrals/referralThunks';
import { formatPatientName } from '../../utils/formatName';
import { useConfirm, useToast } from '../common';

/** Moves a referral to the first of its allowed statuses, as a right swipe does. */
export function useAdvanceStatus() {
  const store = useStore();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { runAction } = useAction();
  // An ID rather than a boolean, because the list recycles a row for other referrals.
  const [pendingReferralId, setPendingReferralId] = useState(null);

  async function advanceStatus(referral) {
    if (!selectIsOnline(store.getState())) {
      showToast({
        severity: 'warning',
        message: "You're offline. Reconnect to change a status.",
      });
      return;
    }
    const [to] = referral.allowedStatuses;
    const isConfirmed =
      to !== 'admitted' ||
      (await confirm({
        icon: REFERRAL_STATUSES.admitted.icon,
        title: `Admit ${formatPatientName(referral)}?`,
        message: "Admitted is final and can't be changed in the app.",
        confirmLabel: 'Admit',
      }));
    if (isConfirmed) {
      setPendingReferralId(referral.id);
      await runAction(changeStatus(referral, { to }), {
        successMessage: `${referral.patientLast} moved to ${REFERRAL_STATUSES[to].label}`,
      });
      setPendingReferralId(null);
    }
  }

  return { advanceStatus, pendingReferralId };
}
