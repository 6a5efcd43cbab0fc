import { createSlice } from '@reduxjs/toolkit';

import * as savedViewsApi from '../../api/savedViews';

export const MAX_VIEW_NAME_LENGTH = 60;

const savedViewsSlice = createSlice({
  name: 'savedViews',
  // `items` is null until it is first loaded.
  initialState: { items: null },
  reducers: {
    viewsReceived(state, { payload: views }) {
      state.items = views;
    },
    viewSaved(state, { payload: savedView }) {
      state.items ??= [];
      if (savedView.isDefault) {
        state.items.forEach(view => {
          view.isDefault = false;
        });
      }
      const index = state.items.findIndex(view => view.id === savedView.id);
      state.items[index === -1 ? state.items.length : index] = savedView;
    },
    viewDeleted(state, { payload: viewId }) {
      state.items = state.items.filter(view => view.id !== viewId);
    },
  },
  selectors: {
    selectSavedViews: state => state.items,
  },
});

export const savedViewsReducer = savedViewsSlice.reducer;
export const { viewsReceived } = savedViewsSlice.actions;
export const { selectSavedViews } = savedViewsSlice.selectors;
const { viewSaved, viewDeleted } = savedViewsSlice.actions;

export const fetchSavedViews =
  options =>
  async (dispatch, _getState, { client }) => {
    dispatch(
      viewsReceived(await savedViewsApi.listSavedViews(client, options)),
    );
  };

export const createView =
  (name, search) =>
  async (dispatch, _getState, { client }) => {
    const view = await savedViewsApi.createSavedView(client, {
      name,
      ...search,
    });
    dispatch(viewSaved(view));
    return view;
  };

export const updateView =
  (viewId, changes) =>
  async (dispatch, _getState, { client }) => {
    dispatch(
      viewSaved(await savedViewsApi.updateSavedView(client, viewId, changes)),
    );
  };

export const deleteView =
  viewId =>
  async (dispatch, _getState, { client }) => {
    await savedViewsApi.deleteSavedView(client, viewId);
    dispatch(viewDeleted(viewId));
  };

/** Shows the new order at once, since the row was just dropped there, and undoes it on failure. */
export const reorderViews =
  orderedViews =>
  async (dispatch, getState, { client }) => {
    const previousViews = selectSavedViews(getState());
    dispatch(viewsReceived(orderedViews));
    try {
      const ids = orderedViews.map(view => view.id);
      await savedViewsApi.reorderSavedViews(client, ids);
    } catch (error) {
      // The list differs if the account was cleared or the user dragged again meanwhile.
      if (selectSavedViews(getState()) === orderedViews) {
        dispatch(viewsReceived(previousViews));
      }
      throw error;
    }
  };
