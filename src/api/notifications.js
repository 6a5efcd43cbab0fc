/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export const listNotifications = (client, cursor, options) =>
  client.get('/notifications', { ...options, params: { cursor } });

/**
 * @param {Schemas['MarkNotificationsReadRequest']} filters An empty object selects all.
 * @returns {Promise<Schemas['UnreadCountResponse']>}
 */
export const markNotificationsRead = (client, filters, options) =>
  client.post('/notifications/read', filters, options);

export const registerPushToken = (client, token, options) =>
  client.put(`/me/push-tokens/${token}`, undefined, options);
