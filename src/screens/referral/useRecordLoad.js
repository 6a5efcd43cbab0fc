import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLoad } from '../../hooks/useLoad';
import { markReferralOpened } from '../../store/referrals/recentReferralsSlice';
import { selectRecord } from '../../store/referrals/recordsSlice';
import { fetchRecord } from '../../store/referrals/referralThunks';

/**
 * Fetches the record and marks it as recently opened. `isUnavailable` means that the server refused it,
 * or that it left the store while the screen was open.
 */
export function useRecordLoad(referralId) {
  const dispatch = useDispatch();
  const hasRecord = useSelector(state =>
    Boolean(selectRecord(state, referralId)),
  );
  const [openedId, setOpenedId] = useState(null);
  const recordLoad = useLoad(
    useCallback(options => fetchRecord(referralId, options), [referralId]),
  );

  useEffect(() => {
    if (hasRecord) {
      dispatch(markReferralOpened(referralId));
      setOpenedId(referralId);
    }
  }, [dispatch, hasRecord, referralId]);

  const isUnavailable =
    !hasRecord &&
    (openedId === referralId || recordLoad.error?.code === 'not_found');
  return { recordLoad, isUnavailable };
}
