import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectAppState } from '../store/appStatusSlice';
import { selectIsLocked } from '../store/lockSlice';

/** Whether the user can see this screen: it is focused, in the foreground and not behind the lock. */
export function useIsOnScreen() {
  const isFocused = useIsFocused();
  const isAppVisible = useSelector(
    state => selectAppState(state) === 'active' && !selectIsLocked(state),
  );
  return isFocused && isAppVisible;
}
