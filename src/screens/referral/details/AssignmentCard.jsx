import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Avatar,
  Button,
  Card,
  ListRow,
  Text,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import {
  assignReferral,
  markReviewed,
} from '../../../store/referrals/referralThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '../../../theme';
import { cardStyles } from '../cardStyles';
import { useGetMemberName } from '../useGetMemberName';
import { AssignSheet } from './AssignSheet';

function ActionButton({ label, icon, thunk, successMessage }) {
  const { runAction, isPending } = useAction();
  return (
    <Button
      label={label}
      icon={icon}
      variant="tinted"
      isCompact
      isPending={isPending}
      style={cardStyles.button}
      onPress={() => runAction(thunk, { successMessage })}
      {...useOfflineProps()}
    />
  );
}

export function AssignmentCard({ referral }) {
  const userId = useSelector(selectUserId);
  const getMemberName = useGetMemberName();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offlineProps = useOfflineProps("Can't be reassigned offline");
  const { assigneeId, reviewedBy } = referral;
  const assigneeName = assigneeId && getMemberName(assigneeId);
  const assigneeCaption =
    assigneeId === userId ? 'Assigned to you' : 'Assignee';
  const canTake = !assigneeId && referral.allowedStatuses.length > 0;
  const canReview = !reviewedBy.includes(userId);

  return (
    <Card style={styles.card}>
      <ListRow
        label={assigneeName ?? 'Unassigned'}
        subtitle={assigneeId ? assigneeCaption : 'Nobody has taken this'}
        icon={assigneeId ? undefined : 'account-question-outline'}
        tone="neutral"
        leading={assigneeId && <Avatar name={assigneeName} size={40} />}
        trailing={
          !offlineProps.disabled && (
            <Text
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              variant="bodyStrong"
              color={colors.primary}
            >
              {assigneeId ? 'Reassign' : 'Assign'}
            </Text>
          )
        }
        onPress={() => setIsSheetVisible(true)}
        {...offlineProps}
      />
      {reviewedBy.length > 0 && (
        <Text variant="caption" color={colors.success} style={styles.row}>
          {`Reviewed by ${reviewedBy.map(getMemberName).join(', ')}`}
        </Text>
      )}
      {(canTake || canReview) && (
        <View style={[cardStyles.buttonRow, styles.row]}>
          {canTake && (
            <ActionButton
              label="Assign to me"
              icon="account-check-outline"
              thunk={assignReferral(referral, userId)}
              successMessage="Assigned to you"
            />
          )}
          {canReview && (
            <ActionButton
              label="Mark reviewed"
              icon="check-all"
              thunk={markReviewed(referral)}
              successMessage="Marked as reviewed"
            />
          )}
        </View>
      )}
      <AssignSheet
        referral={referral}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: { marginBottom: 10 },
});
