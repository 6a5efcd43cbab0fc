"""Translates a search's text and filters to SQL conditions."""

import re
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import ColumnElement, func, or_

from porchlight.clock import get_current_time
from porchlight.referrals.deadline import DUE_SOON_WINDOW
from porchlight.referrals.models import Referral
from porchlight.referrals.normalization import split_tokens
from porchlight.search.schemas import SearchFilters

TRIGRAM = re.compile(r"[^\W_]{3}")
MAX_UTC_OFFSET = timedelta(days=1)

Condition = ColumnElement[bool]


def build_text_conditions(query: str) -> Iterator[Condition]:
    """Require every token of `query` as a substring of the referral's search text."""
    for token in dict.fromkeys(split_tokens(query)):
        if TRIGRAM.search(token):
            yield Referral.search_text.contains(token, autoescape=True)
        else:
            # LIKE would read the whole trigram index for a token that has no trigram.
            yield func.strpos(Referral.search_text, token) > 0


def build_filter_conditions(filters: SearchFilters) -> Iterator[Condition]:
    if filters.statuses:
        yield Referral.status.in_(filters.statuses)
    if filters.service_line:
        yield Referral.service_line == filters.service_line
    if filters.branch_ids:
        yield Referral.branch_id.in_(filters.branch_ids)
    if filters.source_facility:
        yield Referral.source_facility == filters.source_facility
    if filters.assignee_id == "unassigned":
        yield Referral.assignee_id.is_(None)
    elif filters.assignee_id:
        yield Referral.assignee_id == filters.assignee_id
    if filters.has_flags is not None:
        yield Referral.open_flag_count > 0 if filters.has_flags else Referral.open_flag_count == 0
    if filters.due_soon is not None:
        yield build_due_soon_condition(is_due_soon=filters.due_soon)
    yield from build_date_conditions(from_date=filters.from_date, to_date=filters.to_date)


def build_due_soon_condition(*, is_due_soon: bool) -> Condition:
    latest_due_at = get_current_time() + DUE_SOON_WINDOW
    if is_due_soon:
        return Referral.assessment_due_at <= latest_due_at
    return or_(Referral.assessment_due_at.is_(None), Referral.assessment_due_at > latest_due_at)


def build_date_conditions(*, from_date: date | None, to_date: date | None) -> Iterator[Condition]:
    """Bound `received_on` inclusively.

    The wider bounds on `received_at` exclude no further row. They let its indexes serve the range.
    """
    if from_date:
        yield Referral.received_on >= from_date
        yield Referral.received_at >= datetime.combine(from_date, time.min, UTC) - MAX_UTC_OFFSET
    if to_date:
        yield Referral.received_on <= to_date
        yield Referral.received_at <= datetime.combine(to_date, time.max, UTC) + MAX_UTC_OFFSET
