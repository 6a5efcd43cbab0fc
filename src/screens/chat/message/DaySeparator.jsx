import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/common';
import { useTimeValue } from '../../../hooks/useTimeValue';
import { spacing } from '../../../theme';
import { formatDay } from '../../../utils/formatDate';

export function DaySeparator({ date }) {
  const label = useTimeValue(now => formatDay(date, now));
  return (
    <View accessible role="heading" style={styles.separator}>
      <Pill label={label} tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
