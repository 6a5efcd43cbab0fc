import { useCallback } from 'react';

import { REFERRAL_STATUSES } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { changeStatus } from '../../store/referrals/referralThunks';
import { formatPatientName } from '../../utils/formatName';
import { useConfirm } from '../common';

/**
 * `requestStatusChange(referral, {to, reason, reasonCode})` asks before an admission and shows the
 * outcome in a toast. It resolves to `{data}`, to `{error}`, or to `{}` when the user did not confirm.
 */
export function useChangeStatus() {
  const confirm = useConfirm();
  const { runAction, isPending } = useAction();

  const requestStatusChange = useCallback(
    async (referral, change) => {
      const { label, icon } = REFERRAL_STATUSES[change.to];
      const isConfirmed =
        change.to !== 'admitted' ||
        (await confirm({
          title: `Admit ${formatPatientName(referral)}?`,
          message: "Admitted is final. The status can't be changed afterward.",
          confirmLabel: 'Admit',
          icon,
        }));
      if (!isConfirmed) {
        return {};
      }
      return runAction(changeStatus(referral, change), {
        successMessage: `${referral.externalId} moved to ${label}`,
      });
    },
    [confirm, runAction],
  );

  return { requestStatusChange, isPending };
}
