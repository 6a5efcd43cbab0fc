import { Button, StackHeader } from '../../../components/common';
import { REFERRAL_STATUSES } from '../../../constants/labels';
import { formatPatientName } from '../../../utils/formatName';
import { ChatButton } from './ChatButton';

/** While the summary card is collapsed, the header carries its name, status and action. */
export function ReferralHeader({
  referral,
  isCollapsed,
  onBack,
  onChangeStatus,
  onOpenChat,
}) {
  if (!isCollapsed) {
    return (
      <StackHeader
        title="Referral"
        onBack={onBack}
        actions={
          <ChatButton unreadCount={referral.unreadCount} onPress={onOpenChat} />
        }
      />
    );
  }
  return (
    <StackHeader
      title={formatPatientName(referral)}
      subtitle={`${referral.externalId} · ${REFERRAL_STATUSES[referral.status].label}`}
      onBack={onBack}
      actions={
        referral.allowedStatuses.length > 0 && (
          <Button
            label="Status"
            aria-label="Change status"
            variant="text"
            isCompact
            onPress={onChangeStatus}
          />
        )
      }
    />
  );
}
