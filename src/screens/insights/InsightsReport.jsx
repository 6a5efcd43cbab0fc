import { EmptyState } from '../../components/common';
import { DailyCard } from './DailyCard';
import { FirstActionCard } from './FirstActionCard';
import { FunnelCard } from './FunnelCard';
import { LossesCard } from './LossesCard';
import { SourcesCard } from './SourcesCard';
import { TotalsCard } from './TotalsCard';

export function InsightsReport({ insights }) {
  const { daily } = insights;
  if (insights.referralCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={`No referrals in the last ${insights.days} days`}
        message="Volume, response times and conversion appear here as referrals reach your branches."
      />
    );
  }
  return (
    <>
      <TotalsCard insights={insights} />
      <DailyCard daily={daily} />
      <FunnelCard funnel={insights.funnel} />
      <FirstActionCard firstAction={insights.firstAction} />
      <SourcesCard
        sources={insights.sources}
        from={daily[0].date}
        to={daily[daily.length - 1].date}
      />
      <LossesCard losses={insights.losses} />
    </>
  );
}
