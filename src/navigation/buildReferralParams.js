/** The params of the ReferralDetail route for a notification's target. */
export const buildReferralParams = ({ referralId, messageId }) =>
  messageId ? { referralId, tab: 'chat', messageId } : { referralId };
