import { REFERRAL_STATUSES, SERVICE_LINES } from '../../constants/labels';

/** @returns {{event: string, detail: string}} The text above and below the patient's name. */
export function describeNotification(notification, actorName) {
  const { kind, referral, toStatus, messagePreview } = notification;
  if (kind === 'new_referral') {
    return {
      event: 'New referral',
      detail: `${SERVICE_LINES[referral.serviceLine].label} · ${referral.sourceFacility}`,
    };
  }
  if (kind === 'status') {
    return {
      event: 'Status changed',
      detail: `${actorName} moved it to ${REFERRAL_STATUSES[toStatus].label}`,
    };
  }
  return {
    event: `${actorName} ${kind === 'reply' ? 'replied' : 'mentioned you'}`,
    detail: messagePreview.replace(/\s+/g, ' '),
  };
}
