/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FlagResponse']>} */
export const addFlag = (client, referralId, flag) =>
  client.post(`/referrals/${referralId}/flags`, flag);

/** @returns {Promise<Schemas['FlagResponse']>} */
export const resolveFlag = (client, flagId) =>
  client.post(`/flags/${flagId}/resolve`);
