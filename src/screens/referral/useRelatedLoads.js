import { useCallback } from 'react';

import { useLoad } from '../../hooks/useLoad';
import { fetchMissingEmailBodies } from '../../store/referrals/emailBodiesSlice';
import { fetchTimeline } from '../../store/referrals/timelinesSlice';

/** Fetches what the record lacks whichever tab is open, so that every tab reads offline afterward. */
export function useRelatedLoads({ referral, emails }) {
  const referralId = referral.id;
  const timelineLoad = useLoad(
    useCallback(options => fetchTimeline(referralId, options), [referralId]),
    referral.updatedAt,
  );
  const emailsLoad = useLoad(
    useCallback(
      options => fetchMissingEmailBodies(referralId, options),
      [referralId],
    ),
    emails?.length,
  );
  return { timelineLoad, emailsLoad };
}
