import datetime
from enum import IntEnum

from pydantic import Field

from porchlight.referrals.enums import ReasonCode, ReferralStatus
from porchlight.schemas import Schema


class InsightsPeriod(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class DailyCount(Schema):
    date: datetime.date
    count: int


class FunnelStage(Schema):
    status: ReferralStatus
    count: int


class FirstActionTimes(Schema):
    median_seconds: float | None
    p90_seconds: float | None
    count: int


class Conversion(Schema):
    referral_count: int
    admitted_count: int
    duplicate_count: int
    conversion_rate: float | None = Field(
        description="admittedCount / (referralCount - duplicateCount); null if that divides by 0."
    )


class SourceConversion(Conversion):
    source_facility: str


class LossCount(Schema):
    reason_code: ReasonCode | None
    count: int


class Insights(Conversion):
    days: InsightsPeriod
    daily: list[DailyCount]
    funnel: list[FunnelStage]
    first_action: FirstActionTimes
    sources: list[SourceConversion]
    losses: list[LossCount]
