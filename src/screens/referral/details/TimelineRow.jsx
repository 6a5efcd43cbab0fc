import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '../../../components/common';
import { colors, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';
import { useGetMemberName } from '../useGetMemberName';
import { describeEvent } from './timelineEvents';

export function TimelineRow({ event, isLast }) {
  const getMemberName = useGetMemberName();
  const { label, detail, icon, tone } = describeEvent(event, getMemberName);
  const time = formatDateTime(event.at);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={30} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Text variant="bodyStrong">{label}</Text>
        {detail ? <Text>{detail}</Text> : null}
        <Text variant="caption" color={colors.textSecondary}>
          {event.userId ? `${getMemberName(event.userId)} · ${time}` : time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.divider,
  },
  text: { flex: 1, gap: 1 },
  spaced: { paddingBottom: spacing.gutter },
});
