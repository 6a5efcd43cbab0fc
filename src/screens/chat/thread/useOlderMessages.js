import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreApiError } from '../../../api/ApiError';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { hasOlderMessages } from '../../../store/chat/thread';
import { fetchOlderMessages } from '../../../store/chat/threadThunks';

/** Pages a thread backward, one request at a time. */
export function useOlderMessages(referralId, thread) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [status, setStatus] = useState('idle');
  const hasOlder = hasOlderMessages(thread);

  async function fetchOlder() {
    if (!hasOlder || !isOnline || status === 'pending') {
      return;
    }
    setStatus('pending');
    try {
      await dispatch(fetchOlderMessages(referralId));
      setStatus('idle');
    } catch (error) {
      setStatus('failed');
      ignoreApiError(error);
    }
  }

  return { hasOlder, isOnline, status, fetchOlder };
}
