import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDevice } from '../../contexts/RuntimeContext';
import { selectAppState } from '../../store/appStatusSlice';

/** Null until known. Read again after a system prompt or a visit to the system's Settings. */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const appState = useSelector(selectAppState);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (appState === 'active') {
      notifications.getPermission().then(setPermission);
    }
  }, [notifications, appState]);

  return permission;
}
