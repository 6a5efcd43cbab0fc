import { useState } from 'react';
import { useStore } from 'react-redux';

import { REFERRAL_STATUSES } from '../../constants/labels';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useOfflineProps } from '../../hooks/useOfflineProps';
import { useOpenCount } from '../../hooks/useOpenCount';
import { selectReferral } from '../../store/referrals/recordsSlice';
import { formatPatientName } from '../../utils/formatName';
import { Button, OptionRow, Sheet } from '../common';
import {
  EMPTY_LOSS_REASON,
  hasTypedReason,
  isLossStatus,
  isReasonValid,
} from './lossReason';
import { LossReasonFields } from './LossReasonFields';
import { useChangeStatus } from './useChangeStatus';

const DESCRIPTIONS = {
  in_review: 'Intake is working on it',
  pending_info: 'Waiting on the source or the patient',
  accepted: 'The agency will take this patient',
  scheduled: 'The first visit is booked',
  admitted: 'Care has started. This is final.',
  declined: "The agency won't take it. This is final.",
  cancelled: "Care won't start. This is final.",
};

/** `referral` is read when the sheet opens, so it may be null while `visible` is false. */
export function ChangeStatusSheet(props) {
  const openCount = useOpenCount(props.visible);
  return openCount > 0 && <ChangeStatusForm key={openCount} {...props} />;
}

function ChangeStatusForm({ referral: initialReferral, visible, onClose }) {
  const store = useStore();
  // Not the live referral: saving over a change that the user has not seen must be a conflict.
  const [referral, setReferral] = useState(initialReferral);
  const { allowedStatuses } = referral;
  const [to, setTo] = useState(
    allowedStatuses.length === 1 ? allowedStatuses[0] : null,
  );
  const [lossReason, setLossReason] = useState(EMPTY_LOSS_REASON);
  const { requestStatusChange, isPending } = useChangeStatus();
  const offlineProps = useOfflineProps("Status can't be changed offline");
  const hasTypedText = hasTypedReason(lossReason);
  const confirmClose = useConfirmDiscard({
    hasTypedText,
    title: 'Discard this reason?',
    onDiscard: onClose,
  });
  const isLoss = isLossStatus(to);

  /** Keeps a typed reason while the chosen status is still possible. */
  function handleConflict() {
    const latestReferral = selectReferral(store.getState(), referral.id);
    if (hasTypedText && latestReferral?.allowedStatuses.includes(to)) {
      setReferral(latestReferral);
    } else {
      onClose();
    }
  }

  async function saveStatus() {
    const change = isLoss
      ? { to, ...lossReason, reason: lossReason.reason.trim() }
      : { to };
    const { data, error } = await requestStatusChange(referral, change);
    if (data || error?.code === 'not_found') {
      onClose();
    } else if (error?.code === 'version_conflict') {
      handleConflict();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={confirmClose}
      title="Change status"
      subtitle={`${formatPatientName(referral)} · ${REFERRAL_STATUSES[referral.status].label}`}
      footer={
        <Button
          label="Save"
          onPress={saveStatus}
          isPending={isPending}
          disabled={!to || (isLoss && !isReasonValid(lossReason.reason))}
          disabledReason={to ? 'Add a reason to save' : 'Choose a status'}
          {...offlineProps}
        />
      }
    >
      {allowedStatuses.map(status => (
        <OptionRow
          key={status}
          {...REFERRAL_STATUSES[status]}
          aria-label={REFERRAL_STATUSES[status].label}
          accessibilityHint={DESCRIPTIONS[status]}
          subtitle={DESCRIPTIONS[status]}
          isSelected={status === to}
          onPress={() => setTo(status)}
        />
      ))}
      {isLoss && (
        <LossReasonFields value={lossReason} onChange={setLossReason} />
      )}
    </Sheet>
  );
}
