import { REFERRAL_STATUSES } from '../../../constants/labels';
import { formatShortDate } from '../../../utils/formatDate';

function formatMatch({ externalId, receivedOn, status }) {
  const statusLabel = REFERRAL_STATUSES[status].label;
  return `Matches ${externalId} (${statusLabel}), received ${formatShortDate(receivedOn)}.`;
}

const DESCRIBERS = {
  invalid_npi: referral => ({
    message: `Confirm NPI ${referral.orderingPhysicianNpi} with the physician's office.`,
    flagKind: 'other',
    flagNote: `Physician NPI ${referral.orderingPhysicianNpi} is not valid.`,
  }),
  invalid_mbi: referral => ({
    message: `Check ${referral.eligibility.memberId} against the Medicare card.`,
    flagKind: 'payer_issue',
    flagNote: `Medicare ID ${referral.eligibility.memberId} is not valid.`,
  }),
  possible_duplicate: (_referral, match) => ({
    message: formatMatch(match),
    flagKind: 'other',
    flagNote: `Possible duplicate of ${match.externalId}.`,
  }),
  previous_patient: (_referral, match) => ({
    message: formatMatch(match),
    flagKind: 'other',
    flagNote: `Previous patient, see ${match.externalId}.`,
  }),
};

/** @returns {{message: string, flagKind: string, flagNote: string}} The explanation and the flag to prefill. */
export const describeWarning = (warning, referral) =>
  DESCRIBERS[warning.kind](referral, warning.matchedReferral);
