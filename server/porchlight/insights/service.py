from collections import Counter
from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import Branch, User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.database import force_custom_plans
from porchlight.insights.queries import SELECT_COUNTS, SELECT_FIRST_ACTION_TIMES
from porchlight.insights.schemas import (
    Conversion,
    DailyCount,
    FirstActionTimes,
    FunnelStage,
    Insights,
    InsightsPeriod,
    LossCount,
    SourceConversion,
)
from porchlight.referrals.access import build_visibility_condition
from porchlight.referrals.enums import ReasonCode, ReferralStatus
from porchlight.referrals.transitions import LOSS_STATUSES
from porchlight.search.conditions import build_date_conditions

FUNNEL_STAGES = [
    ReferralStatus.NEW,
    ReferralStatus.IN_REVIEW,
    ReferralStatus.ACCEPTED,
    ReferralStatus.SCHEDULED,
    ReferralStatus.ADMITTED,
]
# The status table enters each of these from one stage only.
LAST_STAGE_BY_STATUS = {
    ReferralStatus.PENDING_INFO: ReferralStatus.IN_REVIEW,
    ReferralStatus.DECLINED: ReferralStatus.IN_REVIEW,
    ReferralStatus.CANCELLED: ReferralStatus.SCHEDULED,
}

CountRows = Sequence[Row[*tuple[Any, ...]]]


async def load_insights(db: AsyncSession, *, user: User, days: InsightsPeriod) -> Insights:
    """Summarize the visible referrals that arrived in the last `days` dates, today included."""
    today = await get_latest_local_date(db, user=user)
    dates = [today - timedelta(days=offset) for offset in reversed(range(days))]
    conditions = [
        build_visibility_condition(user),
        *build_date_conditions(from_date=dates[0], to_date=today),
    ]
    await force_custom_plans(db)
    rows = (await db.execute(SELECT_COUNTS.where(*conditions))).all()
    first_action = await db.execute(SELECT_FIRST_ACTION_TIMES.where(*conditions))
    await record_audit_event(
        db,
        action=AuditAction.INSIGHTS_READ,
        agency_id=user.agency_id,
        user_id=user.id,
        details={"days": days},
    )

    [total] = [row for row in rows if not (row.source_facility or row.received_on or row.status)]
    counts_by_date = {row.received_on: row.referral_count for row in rows if row.received_on}
    return Insights(
        **dict(Conversion.model_validate(total)),
        days=days,
        daily=[DailyCount(date=day, count=counts_by_date.get(day, 0)) for day in dates],
        funnel=build_funnel([row for row in rows if row.status]),
        first_action=FirstActionTimes.model_validate(first_action.mappings().one()),
        sources=[SourceConversion.model_validate(row) for row in rows if row.source_facility],
        losses=build_losses([row for row in rows if row.status in LOSS_STATUSES]),
    )


async def get_latest_local_date(db: AsyncSession, *, user: User) -> date:
    """Return today's date in the easternmost branch of `user`, so no arrival is after it."""
    time_zones = await db.scalars(select(Branch.time_zone).where(Branch.id.in_(user.branch_ids)))
    now = get_current_time()
    return max((now.astimezone(ZoneInfo(name)).date() for name in time_zones), default=now.date())


def build_funnel(status_rows: CountRows) -> list[FunnelStage]:
    """Count each referral in every stage up to the last that it reached."""
    funnel = [FunnelStage(status=status, count=0) for status in FUNNEL_STAGES]
    for row in status_rows:
        last_index = FUNNEL_STAGES.index(LAST_STAGE_BY_STATUS.get(row.status, row.status))
        for stage in funnel[: last_index + 1]:
            stage.count += row.referral_count
    return funnel


def build_losses(loss_rows: CountRows) -> list[LossCount]:
    """Add the declined and cancelled counts of each reason, most frequent first."""
    counts: Counter[ReasonCode | None] = Counter()
    for row in loss_rows:
        counts[row.loss_reason_code] += row.referral_count
    codes = sorted(counts, key=lambda code: (-counts[code], code is None, code))
    return [LossCount(reason_code=code, count=counts[code]) for code in codes]
