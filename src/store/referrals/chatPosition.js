/** @typedef {{lastMessageSequence: number, lastReadSequence: number}} ChatPosition */

/** @returns {ChatPosition} Both sequences are 0 for a referral that is not stored yet. */
export function getChatPosition(referral) {
  const { lastMessageSequence = 0, unreadCount = 0 } = referral ?? {};
  return {
    lastMessageSequence,
    lastReadSequence: lastMessageSequence - unreadCount,
  };
}

/**
 * Returns `referral` with `position` applied. Both sequences only ever increase, so keeping the larger
 * of each makes `unreadCount` exact in whichever order responses and live events arrive.
 *
 * @param {ChatPosition} position
 */
export function advanceChatPosition(referral, position) {
  const current = getChatPosition(referral);
  const lastMessageSequence = Math.max(
    current.lastMessageSequence,
    position.lastMessageSequence,
  );
  const lastReadSequence = Math.max(
    current.lastReadSequence,
    position.lastReadSequence,
  );
  const unreadCount = lastMessageSequence - lastReadSequence;
  return { ...referral, lastMessageSequence, unreadCount };
}
