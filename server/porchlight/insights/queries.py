"""The aggregates of Insights. The caller adds the condition that selects the referrals."""

from sqlalchemy import Float, cast, func, select, tuple_

from porchlight.referrals.enums import ReasonCode, ReferralStatus
from porchlight.referrals.models import Referral

REFERRAL_COUNT = func.count()
ADMITTED_COUNT = func.count().filter(Referral.status == ReferralStatus.ADMITTED)
DUPLICATE_COUNT = func.count().filter(Referral.loss_reason_code == ReasonCode.DUPLICATE)
CONVERSION_RATE = cast(ADMITTED_COUNT, Float) / func.nullif(REFERRAL_COUNT - DUPLICATE_COUNT, 0)

# One scan returns a row for each source, date, status and loss reason, and one for the total.
# A row's other grouping columns are null.
SELECT_COUNTS = (
    select(
        Referral.source_facility,
        Referral.received_on,
        Referral.status,
        Referral.loss_reason_code,
        REFERRAL_COUNT.label("referral_count"),
        ADMITTED_COUNT.label("admitted_count"),
        DUPLICATE_COUNT.label("duplicate_count"),
        CONVERSION_RATE.label("conversion_rate"),
    )
    .group_by(
        func.grouping_sets(
            tuple_(),
            Referral.source_facility,
            Referral.received_on,
            tuple_(Referral.status, Referral.loss_reason_code),
        )
    )
    .order_by(REFERRAL_COUNT.desc(), Referral.source_facility)
)

# The platform's clock, which sets received_at, can be ahead of the server's.
FIRST_ACTION_SECONDS = func.greatest(
    func.date_part("epoch", Referral.first_action_at - Referral.received_at), 0
)
SELECT_FIRST_ACTION_TIMES = select(
    func.percentile_cont(0.5).within_group(FIRST_ACTION_SECONDS).label("median_seconds"),
    func.percentile_cont(0.9).within_group(FIRST_ACTION_SECONDS).label("p90_seconds"),
    func.count().label("count"),
).where(Referral.first_action_at.is_not(None))
