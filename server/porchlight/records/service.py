from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.checklist.service import load_checklists
from porchlight.clock import get_current_time
from porchlight.database import force_custom_plans
from porchlight.documents.queries import list_documents_by_referral
from porchlight.emails.queries import list_email_summaries_by_referral
from porchlight.intake_warnings.service import list_warnings_by_referral
from porchlight.records.schemas import OfflineSnapshot, ReferralRecord
from porchlight.referrals.access import IS_VISIBLE, build_viewer_parameters
from porchlight.referrals.children import list_children_by_referral
from porchlight.referrals.models import Flag, StatusChange
from porchlight.referrals.queries import SELECT_DETAILS, get_ids, list_details
from porchlight.referrals.schemas import ReferralDetail
from porchlight.search.ordering import ORDERINGS
from porchlight.search.schemas import SearchSort

SNAPSHOT_SIZE = 500

SELECT_NEWEST_DETAILS = (
    ORDERINGS[SearchSort.NEWEST].apply(SELECT_DETAILS.where(IS_VISIBLE)).limit(SNAPSHOT_SIZE)
)
SELECT_STATUS_CHANGES = select(StatusChange).order_by(StatusChange.at, StatusChange.id)
SELECT_FLAGS = select(Flag).order_by(Flag.created_at.desc(), Flag.id.desc())


async def load_snapshot(db: AsyncSession, *, user: User) -> OfflineSnapshot:
    """Return the records of the newest referrals that `user` can see."""
    generated_at = get_current_time()
    await force_custom_plans(db)
    referrals = await list_details(db, SELECT_NEWEST_DETAILS, build_viewer_parameters(user))
    records = await load_records(db, user=user, referrals=referrals)
    await record_audit_event(
        db,
        action=AuditAction.SNAPSHOT_DOWNLOADED,
        agency_id=user.agency_id,
        user_id=user.id,
        details={"referralCount": len(records)},
    )
    return OfflineSnapshot(items=records, next_cursor=None, generated_at=generated_at)


async def load_records(
    db: AsyncSession, *, user: User, referrals: Sequence[ReferralDetail]
) -> list[ReferralRecord]:
    """Return the records of `referrals`, which `user` can see, in a fixed number of queries."""
    referral_ids = get_ids(referrals)
    status_changes = await list_children_by_referral(
        db, SELECT_STATUS_CHANGES, referral_ids=referral_ids
    )
    flags = await list_children_by_referral(db, SELECT_FLAGS, referral_ids=referral_ids)
    documents = await list_documents_by_referral(db, referral_ids=referral_ids)
    emails = await list_email_summaries_by_referral(db, referral_ids=referral_ids)
    checklists = await load_checklists(db, referrals=referrals, documents=documents)
    warnings = await list_warnings_by_referral(db, user=user, referrals=referrals)
    return [
        ReferralRecord(
            referral=referral,
            status_changes=status_changes[referral.id],
            flags=flags[referral.id],
            documents=documents[referral.id],
            emails=emails[referral.id],
            checklist=checklists[referral.id],
            warnings=warnings[referral.id],
        )
        for referral in referrals
    ]
