"""The JSON text frames of `/ws`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.messages.schemas import MessageRequest, MessageResponse
from porchlight.notifications.schemas import NotificationEvent, PushPayload
from porchlight.schemas import Schema, Text


class AuthFrame(Schema):
    type: Literal["auth"]
    token: Annotated[Text, Field(max_length=2000)]


class SendMessageFrame(MessageRequest):
    type: Literal["message.send"]


class HeartbeatFrame(Schema):
    type: Literal["ping", "pong"]


# The frames that a client can send after `ready`.
ClientFrame = Annotated[SendMessageFrame | HeartbeatFrame, Field(discriminator="type")]


class ReadyFrame(Schema):
    type: Literal["ready"] = "ready"


class ResyncFrame(Schema):
    type: Literal["resync"] = "resync"


class NewMessageFrame(Schema):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class NewNotificationFrame(Schema):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationEvent
    push: PushPayload | None


class ReferralChangedFrame(Schema):
    type: Literal["referral.changed"] = "referral.changed"
    referral_id: UUID


class ErrorFrame(Schema):
    type: Literal["error"] = "error"
    code: str
    message: str
    client_id: str | None
    fields: list[str] | None = None
    retry_after_seconds: int | None = None
