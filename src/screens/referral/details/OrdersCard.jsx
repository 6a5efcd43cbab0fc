import { DetailRow, SectionCard } from '../../../components/common';
import { formatDate, formatDateTime } from '../../../utils/formatDate';

export function OrdersCard({ referral }) {
  const { orderingPhysicianNpi, requestedStart, orderedStart, dischargeAt } =
    referral;
  return (
    <SectionCard title="Physician and dates" icon="stethoscope" isDivided>
      <DetailRow
        label="Ordering physician"
        value={referral.orderingPhysician}
        caption={orderingPhysicianNpi && `NPI ${orderingPhysicianNpi}`}
      />
      <DetailRow
        label="Requested start"
        value={requestedStart && formatDate(requestedStart)}
      />
      {orderedStart && (
        <DetailRow label="Ordered start" value={formatDate(orderedStart)} />
      )}
      {dischargeAt && (
        <DetailRow label="Discharge" value={formatDateTime(dischargeAt)} />
      )}
    </SectionCard>
  );
}
