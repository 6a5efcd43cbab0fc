/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['ReferralSummary'][], nextCursor: string | null}>} */
export const searchReferrals = (client, search, options) =>
  client.post('/referrals/search', search, options);

/** @returns {Promise<Schemas['ReferralRecord']>} */
export const getRecord = (client, referralId, options) =>
  client.get(`/referrals/${referralId}/record`, options);

/** @returns {Promise<{items: Schemas['ReferralRecord'][]}>} */
export const getOfflineSnapshot = (client, options) =>
  client.get('/offline-snapshot', options);

/** @returns {Promise<Schemas['ReferralDetail']>} */
export const changeStatus = (client, referralId, change) =>
  client.post(`/referrals/${referralId}/status`, change);

/** @returns {Promise<Schemas['ReferralDetail']>} */
export const updateReferral = (client, referralId, changes) =>
  client.patch(`/referrals/${referralId}`, changes);

/** @returns {Promise<Schemas['ReferralDetail']>} */
export const addReview = (client, referralId) =>
  client.post(`/referrals/${referralId}/reviews`);
