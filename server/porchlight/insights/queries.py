"""The aggregates of Insights. Each takes the condition that selects the period's referrals."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, Float, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.insights.schemas import (
    Conversion,
    DailyCount,
    FirstActionTimes,
    FunnelStage,
    LossCount,
    SourceConversion,
)
from porchlight.referrals.enums import ReasonCode, ReferralStatus
from porchlight.referrals.models import Referral
from porchlight.referrals.transitions import LOSS_STATUSES

# The status table has one route to each status, so the current one shows the stages passed.
STATUSES_THAT_REACHED: dict[ReferralStatus, list[ReferralStatus]] = {
    ReferralStatus.NEW: list(ReferralStatus),
    ReferralStatus.IN_REVIEW: [status for status in ReferralStatus if status != ReferralStatus.NEW],
    ReferralStatus.ACCEPTED: [
        ReferralStatus.ACCEPTED,
        ReferralStatus.SCHEDULED,
        ReferralStatus.ADMITTED,
        ReferralStatus.CANCELLED,
    ],
    ReferralStatus.SCHEDULED: [
        ReferralStatus.SCHEDULED,
        ReferralStatus.ADMITTED,
        ReferralStatus.CANCELLED,
    ],
    ReferralStatus.ADMITTED: [ReferralStatus.ADMITTED],
}

REFERRAL_COUNT = func.count()
ADMITTED_COUNT = func.count().filter(Referral.status == ReferralStatus.ADMITTED)
DUPLICATE_COUNT = func.count().filter(Referral.loss_reason_code == ReasonCode.DUPLICATE)
SELECT_CONVERSION = select(
    REFERRAL_COUNT.label("referral_count"),
    ADMITTED_COUNT.label("admitted_count"),
    DUPLICATE_COUNT.label("duplicate_count"),
    (cast(ADMITTED_COUNT, Float) / func.nullif(REFERRAL_COUNT - DUPLICATE_COUNT, 0)).label(
        "conversion_rate"
    ),
)
# The platform's clock, which sets received_at, can be ahead of the server's.
SECONDS_TO_FIRST_ACTION = func.greatest(
    func.date_part("epoch", Referral.first_action_at - Referral.received_at), 0
)

Condition = ColumnElement[bool]


async def fetch_conversion(db: AsyncSession, condition: Condition) -> Conversion:
    result = await db.execute(SELECT_CONVERSION.where(condition))
    return Conversion.model_validate(result.one())


async def fetch_sources(db: AsyncSession, condition: Condition) -> list[SourceConversion]:
    rows = await db.execute(
        SELECT_CONVERSION.add_columns(Referral.source_facility)
        .where(condition)
        .group_by(Referral.source_facility)
        .order_by(REFERRAL_COUNT.desc(), Referral.source_facility)
    )
    return [SourceConversion.model_validate(row) for row in rows]


async def fetch_daily_counts(
    db: AsyncSession, condition: Condition, *, dates: Sequence[date]
) -> list[DailyCount]:
    rows = await db.execute(
        select(Referral.received_on, REFERRAL_COUNT).where(condition).group_by(Referral.received_on)
    )
    counts = {row[0]: row[1] for row in rows}
    return [DailyCount(date=day, count=counts.get(day, 0)) for day in dates]


async def fetch_funnel(db: AsyncSession, condition: Condition) -> list[FunnelStage]:
    result = await db.execute(
        select(Referral.status, REFERRAL_COUNT).where(condition).group_by(Referral.status)
    )
    rows = result.all()
    return [
        FunnelStage(status=stage, count=sum(count for status, count in rows if status in statuses))
        for stage, statuses in STATUSES_THAT_REACHED.items()
    ]


async def fetch_first_action_times(db: AsyncSession, condition: Condition) -> FirstActionTimes:
    result = await db.execute(
        select(
            func.percentile_cont(0.5).within_group(SECONDS_TO_FIRST_ACTION).label("median_seconds"),
            func.percentile_cont(0.9).within_group(SECONDS_TO_FIRST_ACTION).label("p90_seconds"),
            REFERRAL_COUNT.label("count"),
        ).where(condition, Referral.first_action_at.is_not(None))
    )
    return FirstActionTimes.model_validate(result.mappings().one())


async def fetch_losses(db: AsyncSession, condition: Condition) -> list[LossCount]:
    rows = await db.execute(
        select(Referral.loss_reason_code, REFERRAL_COUNT)
        .where(condition, Referral.status.in_(LOSS_STATUSES))
        .group_by(Referral.loss_reason_code)
        .order_by(REFERRAL_COUNT.desc(), Referral.loss_reason_code)
    )
    return [LossCount(reason_code=reason_code, count=count) for reason_code, count in rows]
