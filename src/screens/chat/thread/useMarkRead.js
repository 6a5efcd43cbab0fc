import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreApiError } from '../../../api/ApiError';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { selectIsOnline, selectSyncCount } from '../../../store/appStatusSlice';
import { markThreadRead } from '../../../store/chat/threadThunks';
import { selectReferral } from '../../../store/referrals/recordsSlice';

/** Marks the thread read up to `sequence` while its end is on screen. */
export function useMarkRead(referralId, sequence, isAtEnd) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const isOnline = useSelector(selectIsOnline);
  const syncCount = useSelector(selectSyncCount);
  const hasUnread = useSelector(
    state => selectReferral(state, referralId)?.unreadCount > 0,
  );
  const markedSequenceRef = useRef(0);
  const canMark = isOnScreen && isAtEnd && isOnline && sequence > 0;

  // If the request fails, `hasUnread` stays true and the next sync repeats it.
  useEffect(() => {
    if (canMark && (hasUnread || sequence > markedSequenceRef.current)) {
      markedSequenceRef.current = sequence;
      dispatch(markThreadRead(referralId, sequence)).catch(ignoreApiError);
    }
  }, [canMark, dispatch, hasUnread, referralId, sequence, syncCount]);
}
