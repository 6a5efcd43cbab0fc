from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.database import force_custom_plans
from porchlight.pagination import Page, split_page
from porchlight.referrals.access import IS_VISIBLE, build_viewer_parameters
from porchlight.referrals.queries import SELECT_SUMMARIES, list_summaries
from porchlight.referrals.schemas import ReferralSummary
from porchlight.search.conditions import build_filter_conditions, build_text_conditions
from porchlight.search.ordering import ORDERINGS
from porchlight.search.schemas import SearchRequest

# The inbox runs one of these unchanged, which spares SQLAlchemy computing a cache key.
SELECT_VISIBLE_SUMMARIES = {
    sort: ordering.apply(SELECT_SUMMARIES.where(IS_VISIBLE)).limit(bindparam("row_count"))
    for sort, ordering in ORDERINGS.items()
}


async def find_referrals(
    db: AsyncSession, *, user: User, request: SearchRequest
) -> Page[ReferralSummary]:
    """Return one page of the visible referrals that match `request`."""
    ordering = ORDERINGS[request.sort]
    statement = SELECT_VISIBLE_SUMMARIES[request.sort]
    conditions = [*build_text_conditions(request.query), *build_filter_conditions(request.filters)]
    if request.cursor:
        conditions.append(ordering.build_cursor_condition(request.cursor))
    if conditions:
        statement = statement.where(*conditions)

    await force_custom_plans(db)
    parameters = build_viewer_parameters(user) | {"row_count": request.limit + 1}
    referrals, next_cursor = split_page(
        await list_summaries(db, statement, parameters),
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
