/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Returns an ascending page: after `since`, before `before`, or the latest with neither.
 *
 * @param {{since?: number, before?: number, limit?: number}} params
 * @returns {Promise<Schemas['Page_MessageResponse_']>}
 */
export const listMessages = (client, referralId, params, options) =>
  client.get(`/referrals/${referralId}/messages`, { ...options, params });

/** @returns {Promise<Schemas['ReadPositionResponse']>} */
export const markMessagesRead = (
  client,
  referralId,
  lastReadSequence,
  options,
) =>
  client.post(
    `/referrals/${referralId}/messages/read`,
    { lastReadSequence },
    options,
  );
