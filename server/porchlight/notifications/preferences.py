from sqlalchemy import case

from porchlight.agencies.models import User
from porchlight.notifications.models import Notification, NotificationKind

# Whether the joined user has the notification's kind turned on. A kind that is off is still listed,
# but causes no push and no email.
IS_KIND_ENABLED = case(
    (Notification.kind == NotificationKind.NEW_REFERRAL, User.notify_new_referral),
    (Notification.kind == NotificationKind.REPLY, User.notify_reply),
    (Notification.kind == NotificationKind.MENTION, User.notify_mention),
    (Notification.kind == NotificationKind.STATUS, User.notify_status),
)
