"""Push payloads. They can appear on a lock screen, so they hold a fixed title and IDs only."""

from porchlight.notifications.models import Notification, NotificationKind
from porchlight.notifications.schemas import PushPayload

PUSH_TITLES = {
    NotificationKind.NEW_REFERRAL: "New referral",
    NotificationKind.REPLY: "New reply",
    NotificationKind.MENTION: "You were mentioned",
    NotificationKind.STATUS: "Referral status changed",
}


def build_push_payload(notification: Notification) -> PushPayload:
    return PushPayload(
        title=PUSH_TITLES[notification.kind],
        referral_id=notification.referral_id,
        message_id=notification.message_id,
    )
