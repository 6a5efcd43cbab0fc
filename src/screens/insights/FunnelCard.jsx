import { SectionCard } from '../../components/common';
import { REFERRAL_STATUSES } from '../../constants/labels';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { BarRow } from './BarRow';

/** How many referrals reached each status. The first stage counts all of them. */
export function FunnelCard({ funnel }) {
  const arrivedCount = funnel[0].count;
  return (
    <SectionCard title="Funnel to admission" icon="filter-variant">
      {funnel.map(({ status, count }) => {
        const ratio = count / arrivedCount;
        return (
          <BarRow
            key={status}
            label={REFERRAL_STATUSES[status].label}
            value={`${formatNumber(count)} · ${formatPercent(ratio)}`}
            ratio={ratio}
            tone={status === 'admitted' ? 'success' : 'primary'}
          />
        );
      })}
    </SectionCard>
  );
}
