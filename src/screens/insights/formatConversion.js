import {
  formatCount,
  formatNumber,
  formatPercent,
} from '../../utils/formatNumber';

/** `rate` is null when every referral was a duplicate. */
export const formatRate = rate => (rate === null ? 'n/a' : formatPercent(rate));

/** "3 of 8 admitted · 1 duplicate left out", in the figures that the rate divides. */
export function formatConversion({
  referralCount,
  admittedCount,
  duplicateCount,
}) {
  const fraction = `${formatNumber(admittedCount)} of ${formatNumber(referralCount - duplicateCount)} admitted`;
  return duplicateCount === 0
    ? fraction
    : `${fraction} · ${formatCount(duplicateCount, 'duplicate')} left out`;
}
