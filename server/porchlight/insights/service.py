from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch, User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.insights import queries
from porchlight.insights.schemas import Insights, InsightsPeriod
from porchlight.referrals.access import build_visibility_condition
from porchlight.referrals.models import Referral


async def load_insights(db: AsyncSession, *, user: User, days: InsightsPeriod) -> Insights:
    """Summarize the visible referrals that arrived in the last `days` dates, today included."""
    today = await get_latest_local_date(db, user=user)
    dates = [today - timedelta(days=offset) for offset in reversed(range(days))]
    condition = and_(
        build_visibility_condition(user), Referral.received_on.between(dates[0], today)
    )
    conversion = await queries.fetch_conversion(db, condition)
    insights = Insights(
        **dict(conversion),
        days=days,
        daily=await queries.fetch_daily_counts(db, condition, dates=dates),
        funnel=await queries.fetch_funnel(db, condition),
        first_action=await queries.fetch_first_action_times(db, condition),
        sources=await queries.fetch_sources(db, condition),
        losses=await queries.fetch_losses(db, condition),
    )
    await record_audit_event(
        db,
        action=AuditAction.INSIGHTS_READ,
        agency_id=user.agency_id,
        user_id=user.id,
        details={"days": days},
    )
    return insights


async def get_latest_local_date(db: AsyncSession, *, user: User) -> date:
    """Return today's date in the easternmost branch of `user`, so no arrival is after it."""
    time_zones = await db.scalars(select(Branch.time_zone).where(Branch.id.in_(user.branch_ids)))
    now = get_current_time()
    return max((now.astimezone(ZoneInfo(name)).date() for name in time_zones), default=now.date())
