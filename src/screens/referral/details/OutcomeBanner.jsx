import { Banner } from '../../../components/common';
import { REFERRAL_STATUSES } from '../../../constants/labels';
import { formatDateTime } from '../../../utils/formatDate';
import { useGetMemberName } from '../useGetMemberName';

/** Who closed a final referral, when and why. */
export function OutcomeBanner({ record: { referral, statusChanges } }) {
  const getMemberName = useGetMemberName();
  const change = statusChanges.find(({ to }) => to === referral.status);
  if (referral.allowedStatuses.length > 0 || !change) {
    return null;
  }
  const { label, icon } = REFERRAL_STATUSES[referral.status];
  return (
    <Banner
      isInset
      icon={icon}
      severity={referral.status === 'admitted' ? 'success' : 'warning'}
      title={change.reason ? `${label}: ${change.reason}` : label}
      message={`${getMemberName(change.byUserId)} · ${formatDateTime(change.at)}`}
    />
  );
}
