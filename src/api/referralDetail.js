import { getAllPages } from './getAllPages';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TimelineEvent'][]>} */
export const listTimelineEvents = (client, referralId, options) =>
  getAllPages(client, `/referrals/${referralId}/timeline`, options);

/** @returns {Promise<Schemas['EmailResponse'][]>} */
export const listEmails = (client, referralId, options) =>
  getAllPages(client, `/referrals/${referralId}/emails`, options);

/** @returns {Promise<Schemas['Checklist']>} */
export const setChecklistOverride = (client, referralId, key, override) =>
  client.put(`/referrals/${referralId}/checklist/${key}`, { override });
