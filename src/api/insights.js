/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Insights']>} */
export const getInsights = (client, days, options) =>
  client.get('/insights', { ...options, params: { days } });
