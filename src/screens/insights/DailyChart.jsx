import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../../components/common';
import { colors, spacing } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';

const CHART_HEIGHT = 120;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_RADIUS = 4;
const GRID_LINE_OFFSETS = [0.5, CHART_HEIGHT / 2, CHART_HEIGHT - 0.5];

function AxisLabel({ children }) {
  return (
    <Text variant="badge" color={colors.textSecondary}>
      {children}
    </Text>
  );
}

/** One bar a day. `maxCount` is the highest count in `daily` and is above 0. */
export function DailyChart({ daily, maxCount, label }) {
  const [width, setWidth] = useState(0);
  // An even maximum makes the middle grid line a whole number.
  const axisMax = Math.ceil(maxCount / 2) * 2;
  const slotWidth = width / daily.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.countAxis}>
        {[axisMax, axisMax / 2, 0].map(count => (
          <AxisLabel key={count}>{formatNumber(count)}</AxisLabel>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {GRID_LINE_OFFSETS.map(y => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          {daily.map(({ date, count }, index) => {
            const barHeight = (count / axisMax) * CHART_HEIGHT;
            return (
              <Rect
                key={date}
                x={index * slotWidth + (slotWidth - barWidth) / 2}
                y={CHART_HEIGHT - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(MAX_BAR_RADIUS, barWidth / 3)}
                fill={colors.gradientEnd}
              />
            );
          })}
        </Svg>
        <View style={styles.dateAxis}>
          <AxisLabel>{formatShortDate(daily[0].date)}</AxisLabel>
          <AxisLabel>{formatShortDate(daily[daily.length - 1].date)}</AxisLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  countAxis: {
    // Taller than the plot by one line of text, which centers each label on its grid line.
    height: CHART_HEIGHT + 2 * spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: 6, marginTop: spacing.sm },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
