import { useSelector } from 'react-redux';

import { DetailRow, SectionCard } from '../../../components/common';
import { selectBranch } from '../../../store/session/sessionSlice';
import { formatDateTime } from '../../../utils/formatDate';
import { formatChannel } from './formatChannel';
import { PhoneRow } from './PhoneRow';

export function SourceCard({ referral }) {
  const branch = useSelector(state => selectBranch(state, referral.branchId));
  return (
    <SectionCard title="Source" icon="hospital-building" isDivided>
      <DetailRow label="Facility" value={referral.sourceFacility} />
      <DetailRow label="Contact" value={referral.sourceContactName} />
      <PhoneRow label="Contact phone" phone={referral.sourceContactPhone} />
      <DetailRow
        label="Received"
        value={formatDateTime(referral.receivedAt)}
        caption={formatChannel(referral.channel)}
      />
      <DetailRow label="Branch" value={branch?.name} />
    </SectionCard>
  );
}
