import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/appStatusSlice';
import { selectLastSyncedAt } from '../../store/session/sessionSlice';
import { formatDateTime } from '../../utils/formatDate';
import { Banner, CompactText } from '../common';

/** Renders nothing while online. */
export function OfflineBanner() {
  const isOnline = useSelector(selectIsOnline);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  if (isOnline) {
    return null;
  }
  const syncText = lastSyncedAt
    ? `Last synced: ${formatDateTime(lastSyncedAt)}`
    : 'Nothing is saved on this phone yet.';
  return (
    <CompactText>
      <Banner severity="offline" message={`You're offline. ${syncText}`} />
    </CompactText>
  );
}
