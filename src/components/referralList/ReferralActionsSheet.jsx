import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useAction } from '../../hooks/useAction';
import { useOfflineProps } from '../../hooks/useOfflineProps';
import { selectMemberName } from '../../store/membersSlice';
import {
  assignReferral,
  markReviewed,
} from '../../store/referrals/referralThunks';
import { selectUserId } from '../../store/session/sessionSlice';
import { formatPatientName } from '../../utils/formatName';
import { ActionRow, Sheet } from '../common';
import { AddFlagSheet } from '../referral';

function ActionRows({ referral, onFlag, onClose }) {
  const userId = useSelector(selectUserId);
  const assigneeName = useSelector(state =>
    selectMemberName(state, referral.assigneeId),
  );
  const offlineProps = useOfflineProps();
  const assignment = useAction();
  const review = useAction();

  async function assignToUser() {
    await assignment.runAction(assignReferral(referral, userId), {
      successMessage: `${referral.patientLast} is assigned to you`,
    });
    onClose();
  }

  async function addReview() {
    await review.runAction(markReviewed(referral), {
      successMessage: `${referral.patientLast} marked reviewed`,
    });
    onClose();
  }

  return (
    <>
      <ActionRow
        icon="account-arrow-left-outline"
        label="Assign to me"
        subtitle={referral.assigneeId ? `Now with ${assigneeName}` : undefined}
        isPending={assignment.isPending}
        disabled={referral.assigneeId === userId}
        disabledReason="Already assigned to you"
        onPress={assignToUser}
        {...offlineProps}
      />
      <ActionRow
        icon="flag-outline"
        tone="warning"
        label="Flag"
        onPress={onFlag}
        {...offlineProps}
      />
      <ActionRow
        icon="check-all"
        tone="success"
        label="Mark reviewed"
        isPending={review.isPending}
        disabled={referral.reviewedBy.includes(userId)}
        disabledReason="You already reviewed this"
        onPress={addReview}
        {...offlineProps}
      />
    </>
  );
}

/** The left-swipe menu for `referral` as it was when swiped. Closed while `referral` is null. */
export function ReferralActionsSheet({ referral, onClose }) {
  const [flaggedReferral, setFlaggedReferral] = useState(null);
  const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);

  function openFlagSheet() {
    setFlaggedReferral(referral);
    setIsFlagSheetVisible(true);
    onClose();
  }

  return (
    <>
      <Sheet
        visible={referral !== null}
        onClose={onClose}
        title={referral && formatPatientName(referral)}
        subtitle={referral?.sourceFacility}
      >
        {referral && (
          <ActionRows
            referral={referral}
            onFlag={openFlagSheet}
            onClose={onClose}
          />
        )}
      </Sheet>
      {flaggedReferral && (
        <AddFlagSheet
          referral={flaggedReferral}
          visible={isFlagSheetVisible}
          onClose={() => setIsFlagSheetVisible(false)}
        />
      )}
    </>
  );
}
