import { useSelector } from 'react-redux';

import { selectMemberName } from '../../store/membersSlice';

/** Returns a function from a user ID to a display name, for text that names several members. */
export function useGetMemberName() {
  const members = useSelector(state => state.members);
  return userId => selectMemberName({ members }, userId);
}
