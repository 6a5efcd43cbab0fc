import { getAllPages } from './getAllPages';

/** @typedef {import('./schema').components['schemas']['SavedViewResponse']} SavedView */

/** @returns {Promise<SavedView[]>} */
export const listSavedViews = (client, options) =>
  getAllPages(client, '/saved-views', options);

/** @returns {Promise<SavedView>} */
export const createSavedView = (client, view) =>
  client.post('/saved-views', view);

/** @returns {Promise<SavedView>} */
export const updateSavedView = (client, viewId, changes) =>
  client.patch(`/saved-views/${viewId}`, changes);

export const deleteSavedView = (client, viewId) =>
  client.delete(`/saved-views/${viewId}`);

/** @returns {Promise<{items: SavedView[]}>} */
export const reorderSavedViews = (client, ids) =>
  client.put('/saved-views/order', { ids });
