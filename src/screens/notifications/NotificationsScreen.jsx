import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { Button, Screen, TabHeader } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { selectIsOnline } from '../../store/appStatusSlice';
import { selectNotificationList } from '../../store/notifications/notificationsSlice';
import { markAllNotificationsRead } from '../../store/notifications/notificationThunks';
import { formatNumber } from '../../utils/formatNumber';
import { NotificationList } from './NotificationList';

function formatSubtitle({ unreadCount, items }) {
  if (unreadCount > 0) {
    return `${formatNumber(unreadCount)} unread`;
  }
  return items.length > 0 ? 'All caught up' : null;
}

export function NotificationsScreen() {
  const list = useSelector(selectNotificationList);
  const isOnline = useSelector(selectIsOnline);
  const { runAction, isPending } = useAction();

  return (
    <Screen>
      <TabHeader
        title="Notifications"
        subtitle={formatSubtitle(list)}
        actions={
          list.unreadCount > 0 && (
            <Button
              label="Mark all read"
              variant="text"
              isCompact
              isPending={isPending}
              // The offline banner below the header gives the reason.
              disabled={!isOnline}
              onPress={() => runAction(markAllNotificationsRead())}
            />
          )
        }
      />
      <OfflineBanner />
      <NotificationList />
    </Screen>
  );
}
