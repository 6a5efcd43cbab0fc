import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../constants/errorMessages';
import { selectIsOnline } from '../../store/appStatusSlice';
import { ErrorState } from '../common';

/** For content that is neither cached nor loaded. It loads by itself on reconnect, so offline has no Retry. */
export function LoadErrorState({ error, onRetry, offlineMessage }) {
  return useSelector(selectIsOnline) ? (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <ErrorState
      isOffline
      message={offlineMessage ?? 'This will load when you reconnect.'}
    />
  );
}
