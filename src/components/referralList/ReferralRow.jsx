import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { REFERRAL_STATUSES } from '../../constants/labels';
import { selectReferral } from '../../store/referrals/recordsSlice';
import { spacing } from '../../theme';
import { ReferralCard } from './ReferralCard';
import { SwipeableRow } from './SwipeableRow';
import { useAdvanceStatus } from './useAdvanceStatus';

const MENU_ACTION = { label: 'More', icon: 'dots-horizontal', tone: 'neutral' };

/** Selects its own referral, so that a change re-renders this row alone. */
export const ReferralRow = memo(function ReferralRow({
  referralId,
  onOpen,
  onOpenMenu,
  onTouchChange,
}) {
  const referral = useSelector(state => selectReferral(state, referralId));
  const { advanceStatus, pendingReferralId } = useAdvanceStatus();
  // A teammate's change during the swipe must conflict, not redirect the swipe to another status.
  const touchedReferralRef = useRef(null);
  if (!referral) {
    return null;
  }
  const nextStatus = REFERRAL_STATUSES[referral.allowedStatuses[0]];
  const isPending = pendingReferralId === referralId;
  const canAdvance = Boolean(nextStatus) && !isPending;

  function handleTouchChange(isTouchDown) {
    if (isTouchDown) {
      touchedReferralRef.current = referral;
    }
    onTouchChange(isTouchDown);
  }

  const accessibilityActions = [
    canAdvance && { name: 'advance', label: `Move to ${nextStatus.label}` },
    { name: 'menu', label: 'More actions' },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'advance') {
      advanceStatus(referral);
    } else if (actionName === 'menu') {
      onOpenMenu(referral);
    }
  }

  return (
    <SwipeableRow
      testID={`swipe-${referralId}`}
      rightSwipeAction={canAdvance ? nextStatus : null}
      leftSwipeAction={MENU_ACTION}
      onSwipeRight={() => advanceStatus(touchedReferralRef.current)}
      onSwipeLeft={() => onOpenMenu(touchedReferralRef.current)}
      onPress={() => onOpen(referralId)}
      onTouchChange={handleTouchChange}
      style={styles.row}
      renderContent={onPress => (
        <ReferralCard
          referral={referral}
          isPending={isPending}
          onPress={onPress}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
