import { createSelector, createSlice } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import * as accountApi from '../api/account';

const membersSlice = createSlice({
  name: 'members',
  initialState: { byId: {} },
  reducers: {
    membersReceived(state, { payload: members }) {
      const byId = Object.fromEntries(
        members.map(member => [member.id, member]),
      );
      if (!isEqual(state.byId, byId)) {
        state.byId = byId;
      }
    },
  },
});

export const membersReducer = membersSlice.reducer;
export const { membersReceived } = membersSlice.actions;

export const fetchMembers =
  options =>
  async (dispatch, _getState, { client }) => {
    dispatch(membersReceived(await accountApi.listMembers(client, options)));
  };

/** Includes removed members, whose names stay in the history. */
export const selectMembersById = state => state.members.byId;

export const selectMemberName = (state, userId) =>
  state.members.byId[userId]?.displayName ?? 'A teammate';

/** Active members by name. */
export const selectActiveMembers = createSelector([selectMembersById], byId =>
  Object.values(byId)
    .filter(member => member.active)
    .sort((left, right) => left.displayName.localeCompare(right.displayName)),
);

/** Active members who can see the branch, by name. */
export const selectBranchMembers = createSelector(
  [selectActiveMembers, (_state, branchId) => branchId],
  (members, branchId) =>
    members.filter(member => member.branchIds.includes(branchId)),
);
