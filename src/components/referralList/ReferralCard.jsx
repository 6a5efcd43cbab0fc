import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useTimeValue } from '../../hooks/useTimeValue';
import { selectUserId } from '../../store/session/sessionSlice';
import { colors, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { Card, Icon, Text } from '../common';
import {
  PatientAvatar,
  ServiceLineChip,
  SignalPill,
  StatusChip,
} from '../referral';

function Indicator({ icon, label, count, color = colors.textSecondary }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.indicator}>
      <Icon name={icon} size={16} color={color} />
      {count ? (
        <Text variant="caption" color={color}>
          {count}
        </Text>
      ) : null}
    </View>
  );
}

export function ReferralCard({ referral, isPending, ...cardProps }) {
  const userId = useSelector(selectUserId);
  const arrivalText = useTimeValue(now =>
    formatRelativeTime(referral.receivedAt, now),
  );
  const { openFlagCount, unreadCount } = referral;

  return (
    <Card aria-busy={isPending} style={styles.card} {...cardProps}>
      <PatientAvatar referral={referral} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.mainText}>
            {referral.patientLast}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {arrivalText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            color={colors.textSecondary}
            numberOfLines={1}
            style={styles.mainText}
          >
            {referral.sourceFacility}
          </Text>
          {referral.reviewedBy.includes(userId) && (
            <Indicator icon="check-all" label="Reviewed by you" />
          )}
          {referral.assigneeId === userId && (
            <Indicator icon="account-check" label="Assigned to you" />
          )}
          {openFlagCount > 0 && (
            <Indicator
              icon="flag"
              label={formatCount(openFlagCount, 'open flag')}
              count={openFlagCount}
              color={colors.error}
            />
          )}
          {unreadCount > 0 && (
            <Indicator
              icon="message-text"
              label={formatCount(unreadCount, 'unread message')}
              count={unreadCount}
              color={colors.primary}
            />
          )}
        </View>
        <View style={styles.pills}>
          <ServiceLineChip serviceLine={referral.serviceLine} />
          <StatusChip status={referral.status} />
          {isPending ? (
            <ActivityIndicator aria-label="Saving" color={colors.primary} />
          ) : (
            <SignalPill referral={referral} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainText: { flex: 1 },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 6,
  },
});
