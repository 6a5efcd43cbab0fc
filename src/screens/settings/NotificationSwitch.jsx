import { useRef, useState } from 'react';

import { SwitchRow } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useOfflineProps } from '../../hooks/useOfflineProps';
import { setNotificationSetting } from '../../store/session/accountThunks';

/** Shows a change at once, and returns to `savedValue` if the server refuses it. */
export function NotificationSwitch({ settingName, savedValue, ...rowProps }) {
  const { runAction } = useAction();
  const offlineProps = useOfflineProps('Reconnect to change this');
  const [pendingValue, setPendingValue] = useState(null);
  const lastSaveRef = useRef(Promise.resolve());

  async function saveValue(isEnabled) {
    setPendingValue(isEnabled);
    // Requests are sent in order, so that the last press wins on the server too.
    const save = lastSaveRef.current.then(() =>
      runAction(setNotificationSetting(settingName, isEnabled)),
    );
    lastSaveRef.current = save;
    await save;
    if (lastSaveRef.current === save) {
      setPendingValue(null);
    }
  }

  return (
    <SwitchRow
      value={pendingValue ?? savedValue}
      onValueChange={saveValue}
      {...rowProps}
      {...offlineProps}
    />
  );
}
