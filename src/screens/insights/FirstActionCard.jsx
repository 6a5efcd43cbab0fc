import { SectionCard, Text } from '../../components/common';
import { colors } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import { BarRow } from './BarRow';

export function FirstActionCard({ firstAction }) {
  const { medianSeconds, p90Seconds, count } = firstAction;
  return (
    <SectionCard title="Time to first action" icon="timer-outline">
      {count > 0 && (
        <>
          <BarRow
            label="Median"
            caption="Half were picked up within"
            value={formatDuration(medianSeconds)}
            ratio={p90Seconds > 0 ? medianSeconds / p90Seconds : 1}
          />
          <BarRow
            label="90th percentile"
            caption="Nine in ten were picked up within"
            value={formatDuration(p90Seconds)}
            ratio={1}
          />
        </>
      )}
      <Text color={colors.textSecondary}>
        {count > 0
          ? `From arrival to the first assignment or status change, for ${formatCount(count, 'referral')}.`
          : 'No referral from this period has been picked up yet.'}
      </Text>
    </SectionCard>
  );
}
