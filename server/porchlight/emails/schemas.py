from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.emails.models import EmailDirection
from porchlight.schemas import Schema


class EmailSummary(Schema):
    id: UUID
    referral_id: UUID
    direction: EmailDirection
    sender: str = Field(alias="from")
    recipients: list[str] = Field(alias="to")
    subject: str
    sent_at: datetime
    attachment_doc_ids: list[UUID]
    skipped_attachment_names: list[str]


class EmailResponse(EmailSummary):
    body_text: str
