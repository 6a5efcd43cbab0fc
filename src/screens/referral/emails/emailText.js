import { EMAIL_DIRECTIONS } from '../../../constants/labels';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';

/** "Ann Lee" for `"Ann Lee" <ann@example.org>`. An address without a name is returned unchanged. */
const getDisplayName = address =>
  address.match(/^"?(.+?)"? <[^<]+>$/)?.[1] ?? address;

const formatSender = sender => `From ${sender || 'an unknown sender'}`;

const formatRecipients = recipients =>
  `To ${recipients.join(', ') || 'undisclosed recipients'}`;

/** The party outside the agency, by name. */
export const formatCounterpart = ({ direction, from, to }) =>
  direction === 'in'
    ? formatSender(getDisplayName(from))
    : formatRecipients(to.map(getDisplayName));

export const formatAddresses = ({ from, to }) =>
  `${formatSender(from)}\n${formatRecipients(to)}`;

/** "Received · Today, 2:05 PM · 2 attachments" */
export function formatDelivery(email) {
  const attachmentCount =
    email.attachmentDocIds.length + email.skippedAttachmentNames.length;
  const parts = [
    EMAIL_DIRECTIONS[email.direction].label,
    formatDateTime(email.sentAt),
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ];
  return parts.filter(Boolean).join(' · ');
}
