from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.orm import Base


class ActorType(StrEnum):
    USER = "user"
    PLATFORM = "platform"
    OPERATOR = "operator"
    ANONYMOUS = "anonymous"


class AuditAction(StrEnum):
    AGENCY_CREATED = "agency.created"
    API_KEY_ROTATED = "api_key.rotated"
    BRANCH_CREATED = "branch.created"
    BRANCH_UPDATED = "branch.updated"
    MEMBER_CREATED = "member.created"
    MEMBER_UPDATED = "member.updated"
    MEMBER_REMOVED = "member.removed"

    CODE_REQUESTED = "sign_in.code_requested"
    SIGN_IN_SUCCEEDED = "sign_in.succeeded"
    SIGN_IN_FAILED = "sign_in.failed"
    SIGNED_OUT = "session.signed_out"
    NOTIFICATION_SETTINGS_UPDATED = "notification_settings.updated"
    PUSH_TOKEN_REGISTERED = "push_token.registered"  # noqa: S105
    PUSH_TOKEN_DELETED = "push_token.deleted"  # noqa: S105

    REFERRALS_SEARCHED = "referrals.searched"
    REFERRALS_LISTED = "referrals.listed"
    SNAPSHOT_DOWNLOADED = "snapshot.downloaded"
    INSIGHTS_READ = "insights.read"
    REFERRAL_READ = "referral.read"
    REFERRAL_CREATED = "referral.created"
    REFERRAL_UPDATED = "referral.updated"
    REFERRAL_ASSIGNED = "referral.assigned"
    REFERRAL_REVIEWED = "referral.reviewed"
    STATUS_CHANGED = "referral.status_changed"
    ELIGIBILITY_UPDATED = "eligibility.updated"
    FLAG_OPENED = "flag.opened"
    FLAG_RESOLVED = "flag.resolved"
    CHECKLIST_UPDATED = "checklist.updated"
    SAVED_VIEW_CREATED = "saved_view.created"
    SAVED_VIEW_UPDATED = "saved_view.updated"
    SAVED_VIEW_DELETED = "saved_view.deleted"
    SAVED_VIEWS_REORDERED = "saved_views.reordered"

    DOCUMENTS_LISTED = "documents.listed"
    DOCUMENT_UPLOADED = "document.uploaded"
    DOCUMENT_UPDATED = "document.updated"
    DOCUMENT_DOWNLOADED = "document.downloaded"
    THUMBNAIL_DOWNLOADED = "thumbnail.downloaded"
    EMAILS_READ = "emails.read"
    EMAIL_ADDED = "email.added"

    MESSAGES_READ = "messages.read"
    MESSAGE_SENT = "message.sent"
    NOTIFICATIONS_READ = "notifications.read"


class AuditEvent(Base):
    """Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE.

    It has no foreign keys, so that recording a read locks no other row.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "user_id", "at", postgresql_where=text("user_id IS NOT NULL")),
        Index(None, "referral_id", "at", postgresql_where=text("referral_id IS NOT NULL")),
    )

    agency_id: Mapped[UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    action: Mapped[AuditAction]
    actor_type: Mapped[ActorType]
    user_id: Mapped[UUID | None]
    referral_id: Mapped[UUID | None]
    resource_id: Mapped[UUID | None]
    request_id: Mapped[str | None]
    details: Mapped[dict[str, object]] = mapped_column(JSONB)
