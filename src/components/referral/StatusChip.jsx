import { REFERRAL_STATUSES } from '../../constants/labels';
import { Pill } from '../common';

export function StatusChip({ status, style }) {
  const { label, tone } = REFERRAL_STATUSES[status];
  return <Pill label={label} tone={tone} style={style} />;
}
