import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Avatar, Button, OptionRow, Sheet } from '../../../components/common';
import { USER_ROLES } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { useOpenCount } from '../../../hooks/useOpenCount';
import { selectBranchMembers } from '../../../store/membersSlice';
import { assignReferral } from '../../../store/referrals/referralThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { useGetMemberName } from '../useGetMemberName';

export function AssignSheet(props) {
  const openCount = useOpenCount(props.visible);
  return openCount > 0 && <AssignForm key={openCount} {...props} />;
}

function AssignForm({ referral: initialReferral, visible, onClose }) {
  // Not the live referral: saving over a change that the user has not seen must be a conflict.
  const [referral] = useState(initialReferral);
  const [assigneeId, setAssigneeId] = useState(referral.assigneeId);
  const userId = useSelector(selectUserId);
  const members = useSelector(state =>
    selectBranchMembers(state, referral.branchId),
  );
  const getMemberName = useGetMemberName();
  const { runAction, isPending } = useAction();
  const offlineProps = useOfflineProps("Can't be reassigned offline");
  const membersWithUserFirst = [
    ...members.filter(member => member.id === userId),
    ...members.filter(member => member.id !== userId),
  ];

  async function saveAssignee() {
    const { error } = await runAction(assignReferral(referral, assigneeId), {
      successMessage: assigneeId
        ? `Assigned to ${getMemberName(assigneeId)}`
        : 'Assignee removed',
    });
    if (!error || error.code === 'version_conflict') {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Assign referral"
      subtitle="Teammates who can see this branch"
      footer={
        <Button
          label="Save"
          onPress={saveAssignee}
          isPending={isPending}
          disabled={assigneeId === referral.assigneeId}
          disabledReason="Choose a different assignee"
          {...offlineProps}
        />
      }
    >
      <OptionRow
        label="Unassigned"
        icon="account-question-outline"
        tone="neutral"
        isSelected={assigneeId === null}
        onPress={() => setAssigneeId(null)}
      />
      {membersWithUserFirst.map(({ id, displayName, role }) => (
        <OptionRow
          key={id}
          label={id === userId ? `${displayName} (you)` : displayName}
          subtitle={USER_ROLES[role].label}
          leading={<Avatar name={displayName} size={40} />}
          isSelected={id === assigneeId}
          onPress={() => setAssigneeId(id)}
        />
      ))}
    </Sheet>
  );
}
