from itertools import product

import pytest

from porchlight.referrals.enums import ReferralStatus
from porchlight.referrals.errors import InvalidTransitionError, ReasonRequiredError
from porchlight.referrals.transitions import ALLOWED_STATUSES, check_transition

TRANSITIONS = [
    ("new", "in_review"),
    ("in_review", "pending_info"),
    ("in_review", "accepted"),
    ("in_review", "declined"),
    ("pending_info", "in_review"),
    ("accepted", "scheduled"),
    ("scheduled", "admitted"),
    ("scheduled", "cancelled"),
]
OTHER_PAIRS = [pair for pair in product(ReferralStatus, repeat=2) if pair not in TRANSITIONS]


def test_table_lists_the_transitions_in_swipe_order():
    pairs = [(status, to) for status, allowed in ALLOWED_STATUSES.items() for to in allowed]

    assert pairs == TRANSITIONS


@pytest.mark.parametrize(("from_status", "to_status"), OTHER_PAIRS)
def test_rejects_a_transition_outside_the_table(from_status, to_status):
    with pytest.raises(InvalidTransitionError):
        check_transition(from_status=from_status, to_status=to_status, reason="No staff")


@pytest.mark.parametrize("reason", [None, "", "no", "  no  "])
@pytest.mark.parametrize(
    ("from_status", "to_status"), [("in_review", "declined"), ("scheduled", "cancelled")]
)
def test_loss_requires_a_reason_of_three_characters(from_status, to_status, reason):
    with pytest.raises(ReasonRequiredError):
        check_transition(from_status=from_status, to_status=to_status, reason=reason)
