import { SectionCard, Text } from '../../components/common';
import { REASON_CODES } from '../../constants/labels';
import { colors } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { BarRow } from './BarRow';

export function LossesCard({ losses }) {
  const maxCount = Math.max(...losses.map(loss => loss.count));
  return (
    <SectionCard title="Losses by reason" icon="close-circle-outline">
      {losses.map(({ reasonCode, count }) => (
        <BarRow
          key={reasonCode ?? 'none'}
          label={REASON_CODES[reasonCode]?.label ?? 'No category chosen'}
          value={formatNumber(count)}
          ratio={count / maxCount}
          tone={reasonCode ? 'error' : 'neutral'}
        />
      ))}
      {losses.length === 0 && (
        <Text color={colors.textSecondary}>
          No referral from this period was declined or cancelled.
        </Text>
      )}
    </SectionCard>
  );
}
