import { v4 as generateUuid } from 'uuid';

import { findMentionedIds } from '../../utils/chat/mentions';
import { isSendable, normalizeMessageText } from '../../utils/chat/messageText';
import { selectBranchMembers } from '../membersSlice';
import { selectReferral } from '../referrals/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import {
  draftSubmitted,
  outboxMessageChanged,
  selectDraft,
} from './unsentSlice';

/** The members who can be mentioned on a referral. */
export const selectReferralMembers = (state, referralId) =>
  selectBranchMembers(state, selectReferral(state, referralId)?.branchId);

/** Moves the draft to the outbox, from which the outbox service sends it. */
export const sendDraft = referralId => (dispatch, getState) => {
  const state = getState();
  const draft = selectDraft(state, referralId);
  if (!isSendable(draft.text)) {
    return;
  }
  const text = normalizeMessageText(draft.text);
  const members = selectReferralMembers(state, referralId);
  dispatch(
    draftSubmitted({
      clientId: generateUuid(),
      referralId,
      authorId: selectUserId(state),
      text,
      replyTo: draft.replyTo,
      mentions: findMentionedIds(text, members, draft.pickedMemberIds),
      createdAt: new Date().toISOString(),
      errorCode: null,
    }),
  );
};

/** Sends a failed message again, without mentioning anyone who has since left the branch. */
export const retryMessage = message => (dispatch, getState) => {
  const members = selectReferralMembers(getState(), message.referralId);
  const mentions = message.mentions.filter(userId =>
    members.some(member => member.id === userId),
  );
  dispatch(
    outboxMessageChanged({ message, changes: { errorCode: null, mentions } }),
  );
};
