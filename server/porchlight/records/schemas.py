from datetime import datetime

from porchlight.checklist.schemas import Checklist
from porchlight.documents.schemas import DocumentResponse
from porchlight.emails.schemas import EmailSummary
from porchlight.flags.schemas import FlagResponse
from porchlight.intake_warnings.schemas import IntakeWarning
from porchlight.pagination import Page
from porchlight.referrals.schemas import ReferralDetail, StatusChangeResponse
from porchlight.schemas import Schema


class ReferralRecord(Schema):
    """Everything about one referral except its chat and email bodies."""

    referral: ReferralDetail
    status_changes: list[StatusChangeResponse]
    flags: list[FlagResponse]
    documents: list[DocumentResponse]
    emails: list[EmailSummary]
    checklist: Checklist
    warnings: list[IntakeWarning]


class OfflineSnapshot(Page[ReferralRecord]):
    """Always one page."""

    generated_at: datetime
