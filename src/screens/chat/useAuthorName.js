import { useSelector } from 'react-redux';

import { selectMemberName } from '../../store/membersSlice';
import { selectUserId } from '../../store/session/sessionSlice';

export function useAuthorName(authorId, ownName = 'You') {
  return useSelector(state =>
    authorId === selectUserId(state)
      ? ownName
      : selectMemberName(state, authorId),
  );
}
