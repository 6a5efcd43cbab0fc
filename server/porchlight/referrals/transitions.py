"""The status table: which status can follow which, and which need a reason."""

from porchlight.referrals.enums import ReferralStatus
from porchlight.referrals.errors import InvalidTransitionError, ReasonRequiredError

# Order matters: a swipe in the app uses the first status of each entry.
ALLOWED_STATUSES: dict[ReferralStatus, list[ReferralStatus]] = {
    ReferralStatus.NEW: [ReferralStatus.IN_REVIEW],
    ReferralStatus.IN_REVIEW: [
        ReferralStatus.PENDING_INFO,
        ReferralStatus.ACCEPTED,
        ReferralStatus.DECLINED,
    ],
    ReferralStatus.PENDING_INFO: [ReferralStatus.IN_REVIEW],
    ReferralStatus.ACCEPTED: [ReferralStatus.SCHEDULED],
    ReferralStatus.SCHEDULED: [ReferralStatus.ADMITTED, ReferralStatus.CANCELLED],
    ReferralStatus.ADMITTED: [],
    ReferralStatus.DECLINED: [],
    ReferralStatus.CANCELLED: [],
}
FINAL_STATUSES = [status for status, allowed in ALLOWED_STATUSES.items() if not allowed]
LOSS_STATUSES = [ReferralStatus.DECLINED, ReferralStatus.CANCELLED]
MIN_REASON_LENGTH = 3


def check_transition(
    *, from_status: ReferralStatus, to_status: ReferralStatus, reason: str | None
) -> None:
    """Raise unless the table allows the transition and a loss has a long enough `reason`."""
    if to_status not in ALLOWED_STATUSES[from_status]:
        raise InvalidTransitionError(f"status={from_status} cannot change to={to_status}")
    if to_status in LOSS_STATUSES and len((reason or "").strip()) < MIN_REASON_LENGTH:
        raise ReasonRequiredError(
            f"to={to_status} requires a reason of at least {MIN_REASON_LENGTH} characters"
        )
