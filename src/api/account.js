import { getAllPages } from './getAllPages';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{resendAfterSeconds: number}>} */
export const requestCode = (client, email) =>
  client.post('/auth/code', { email }, { isAnonymous: true });

/** @returns {Promise<Schemas['VerifyResponse']>} */
export const verifyCode = (client, { email, code }) =>
  client.post('/auth/verify', { email, code }, { isAnonymous: true });

export const reportActivity = client =>
  client.post('/auth/activity', undefined, { isActivityReport: true });

/** Deletes `pushToken` first, because that request needs the session. */
export async function signOut(client, pushToken) {
  const sendRequest = client.createDetachedSender();
  try {
    if (pushToken) {
      await sendRequest('delete', `/me/push-tokens/${pushToken}`);
    }
  } finally {
    await sendRequest('post', '/auth/sign-out');
  }
}

/** @returns {Promise<Schemas['MeResponse']>} */
export const getAccount = (client, options) => client.get('/me', options);

/** @returns {Promise<Schemas['NotificationSettings']>} */
export const updateNotificationSettings = (client, changes) =>
  client.patch('/me/notification-settings', changes);

/** @returns {Promise<Schemas['UserResponse'][]>} */
export const listMembers = (client, options) =>
  getAllPages(client, '/members', options);
