import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/appStatusSlice';

/** The `disabled` and `disabledReason` props of a control that needs the server. */
export function useOfflineProps(disabledReason = 'Unavailable while offline') {
  return useSelector(selectIsOnline) ? {} : { disabled: true, disabledReason };
}
