import { createSelector } from '@reduxjs/toolkit';

import { selectMembersById } from '../membersSlice';
import { selectUserBranches } from '../session/selectUserBranches';

/** What turns the IDs in a search's filters into names. */
export const selectDirectory = createSelector(
  [selectUserBranches, selectMembersById],
  (branches, membersById) => ({ branches, membersById }),
);
