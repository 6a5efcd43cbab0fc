import { createSelector } from '@reduxjs/toolkit';

import { selectAgency, selectUser } from './sessionSlice';

/** The branches that the user can see. */
export const selectUserBranches = createSelector(
  [selectAgency, selectUser],
  (agency, user) =>
    agency?.branches.filter(branch => user.branchIds.includes(branch.id)) ?? [],
);
