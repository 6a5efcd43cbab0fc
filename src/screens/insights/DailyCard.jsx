import { useState } from 'react';

import { Button, SectionCard, Text } from '../../components/common';
import { colors } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { BarRow } from './BarRow';
import { DailyChart } from './DailyChart';

/** `daily` has at least one referral. */
export function DailyCard({ daily }) {
  const [isListVisible, setIsListVisible] = useState(false);
  const activeDays = daily.filter(day => day.count > 0).reverse();
  const maxCount = Math.max(...activeDays.map(day => day.count));
  const busiestDay = activeDays.find(day => day.count === maxCount);

  return (
    <SectionCard title="Referrals per day" icon="chart-bar">
      <DailyChart
        daily={daily}
        maxCount={maxCount}
        label={`Bar chart of referrals per day over ${daily.length} days`}
      />
      <Text color={colors.textSecondary}>
        {`The busiest day was ${formatShortDate(busiestDay.date)}, with ${formatCount(maxCount, 'referral')}.`}
      </Text>
      <Button
        label={isListVisible ? 'Hide daily counts' : 'Show daily counts'}
        variant="tinted"
        isCompact
        aria-expanded={isListVisible}
        onPress={() => setIsListVisible(!isListVisible)}
      />
      {isListVisible &&
        activeDays.map(({ date, count }) => (
          <BarRow
            key={date}
            label={formatShortDate(date)}
            value={formatNumber(count)}
            ratio={count / maxCount}
          />
        ))}
    </SectionCard>
  );
}
