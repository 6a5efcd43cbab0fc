from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.pagination import Page, split_page
from porchlight.referrals.access import build_visibility_condition
from porchlight.referrals.queries import SELECT_SUMMARIES, list_summaries
from porchlight.referrals.schemas import ReferralSummary
from porchlight.search.conditions import build_filter_conditions, build_text_conditions
from porchlight.search.ordering import ORDERINGS
from porchlight.search.schemas import SearchRequest


async def find_referrals(
    db: AsyncSession, *, user: User, request: SearchRequest
) -> Page[ReferralSummary]:
    """Return one page of the visible referrals that match `request`."""
    ordering = ORDERINGS[request.sort]
    matches = SELECT_SUMMARIES.where(
        build_visibility_condition(user),
        *build_text_conditions(request.query),
        *build_filter_conditions(request.filters),
    )
    statement = ordering.apply(matches, cursor=request.cursor).limit(request.limit + 1)
    referrals, next_cursor = split_page(
        await list_summaries(db, statement, viewer_id=user.id),
        limit=request.limit,
        get_sort_key=ordering.get_sort_key,
    )
    await record_audit_event(
        db,
        action=AuditAction.REFERRALS_SEARCHED,
        agency_id=user.agency_id,
        user_id=user.id,
        details={"resultCount": len(referrals)},
    )
    return Page[ReferralSummary](items=referrals, next_cursor=next_cursor)
