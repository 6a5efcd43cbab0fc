import { useSelector } from 'react-redux';

import { LoadErrorState } from '../../components/app/LoadErrorState';
import {
  SectionSkeleton,
  SettingsGroup,
  SettingsRow,
} from '../../components/common';
import { NOTIFICATION_KINDS } from '../../constants/labels';
import { useDevice } from '../../contexts/RuntimeContext';
import { useLoad } from '../../hooks/useLoad';
import { fetchAccount } from '../../store/session/accountThunks';
import { selectNotificationSettings } from '../../store/session/sessionSlice';
import { NotificationSwitch } from './NotificationSwitch';
import { useNotificationPermission } from './useNotificationPermission';

const SWITCHES = {
  newReferral: {
    ...NOTIFICATION_KINDS.new_referral,
    label: 'New referrals',
    subtitle: 'Arriving at your branches',
  },
  reply: {
    ...NOTIFICATION_KINDS.reply,
    label: 'Replies',
    subtitle: 'To your messages',
  },
  mention: {
    ...NOTIFICATION_KINDS.mention,
    label: 'Mentions',
    subtitle: 'When a teammate needs you',
  },
  status: {
    ...NOTIFICATION_KINDS.status,
    label: 'Status changes',
    subtitle: 'On referrals assigned to you',
  },
  email: {
    icon: 'email-outline',
    label: 'Email reminders',
    subtitle: 'For what you miss in the app',
  },
};

/** Only until the first `GET /me` after a sign-in has succeeded. */
function SettingsPlaceholder() {
  const { error, isLoading, reload } = useLoad(fetchAccount);
  return isLoading ? (
    <SectionSkeleton
      sectionCount={1}
      rowCount={5}
      label="Loading notification settings"
    />
  ) : (
    <LoadErrorState
      error={error}
      onRetry={reload}
      offlineMessage="Your notification settings will load when you reconnect."
    />
  );
}

export function NotificationSettings() {
  const device = useDevice();
  const settings = useSelector(selectNotificationSettings);
  const permission = useNotificationPermission();

  if (!settings) {
    return <SettingsPlaceholder />;
  }
  return (
    <SettingsGroup
      title="Notifications"
      footer="Alerts arrive while Porchlight is running. A new referral, reply or mention that stays unread for a minute is emailed. Neither shows patient details."
    >
      {permission === 'denied' && (
        <SettingsRow
          icon="bell-off-outline"
          tone="warning"
          label="Alerts are off on this phone"
          subtitle="Open Settings to allow them"
          onPress={() => device.openSettings()}
        />
      )}
      {Object.entries(SWITCHES).map(([settingName, rowProps]) => (
        <NotificationSwitch
          key={settingName}
          settingName={settingName}
          savedValue={settings[settingName]}
          {...rowProps}
        />
      ))}
    </SettingsGroup>
  );
}
