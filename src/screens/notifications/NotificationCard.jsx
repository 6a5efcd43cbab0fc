import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, IconTile, Text } from '../../components/common';
import { NOTIFICATION_KINDS } from '../../constants/labels';
import { useTimeValue } from '../../hooks/useTimeValue';
import { selectMemberName } from '../../store/membersSlice';
import { colors, radii, spacing, tones } from '../../theme';
import { formatRelativeTime } from '../../utils/formatDate';
import { formatPatientName } from '../../utils/formatName';
import { describeNotification } from './describeNotification';

export const NotificationCard = memo(({ notification, onOpen }) => {
  const { kind, actorId, createdAt, referral, isRead } = notification;
  const actorName = useSelector(state => selectMemberName(state, actorId));
  const timeText = useTimeValue(now => formatRelativeTime(createdAt, now));
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const { event, detail } = describeNotification(notification, actorName);
  const patientName = formatPatientName(referral);
  const label = [event, patientName, detail, timeText].join('. ');

  return (
    <Card
      aria-label={isRead ? label : `Unread. ${label}`}
      onPress={() => onOpen(notification)}
      style={styles.card}
    >
      {!isRead && <View style={styles.stripe} />}
      <IconTile icon={icon} tone={tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={isRead ? colors.textSecondary : tones[tone].foreground}
            numberOfLines={2}
            style={styles.mainText}
          >
            {event}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {timeText}
          </Text>
        </View>
        <View style={[styles.line, styles.titleLine]}>
          <Text
            variant="rowTitle"
            color={isRead ? colors.textSecondary : colors.text}
            numberOfLines={1}
            style={styles.mainText}
          >
            {patientName}
          </Text>
          {!isRead && <View style={styles.dot} />}
        </View>
        <Text color={colors.textSecondary} numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
  },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.primary,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', gap: spacing.sm },
  titleLine: { alignItems: 'center' },
  mainText: { flex: 1 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
