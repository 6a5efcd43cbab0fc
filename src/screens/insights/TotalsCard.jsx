import { StyleSheet, View } from 'react-native';

import { Gradient, Text } from '../../components/common';
import { colors, radii, spacing } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { formatRate } from './formatConversion';

function Figure({ label, value }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.figure}
    >
      <Text variant="title" color={colors.textInverse}>
        {value}
      </Text>
      <Text variant="caption" color={colors.textInverse}>
        {label}
      </Text>
    </View>
  );
}

export function TotalsCard({ insights }) {
  const { daily, referralCount, admittedCount, conversionRate, losses } =
    insights;
  const firstDate = formatShortDate(daily[0].date);
  const lastDate = formatShortDate(daily[daily.length - 1].date);
  const lossCount = losses.reduce((total, loss) => total + loss.count, 0);
  return (
    <Gradient style={styles.card}>
      <View accessible>
        <Text variant="caption" color={colors.textInverse}>
          {`${firstDate} to ${lastDate}`}
        </Text>
        <Text variant="display" color={colors.textInverse}>
          {formatCount(referralCount, 'referral')}
        </Text>
      </View>
      <View style={styles.figures}>
        <Figure label="Admitted" value={formatNumber(admittedCount)} />
        <Figure label="Lost" value={formatNumber(lossCount)} />
        <Figure label="Conversion" value={formatRate(conversionRate)} />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.card },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.inverseMuted,
  },
  figure: { flexGrow: 1 },
});
