"""The sorts of a search. Each breaks ties by ID, so that a cursor identifies one position."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, tuple_

from porchlight.pagination import INSTANT_CURSOR, decode_cursor
from porchlight.referrals.models import MISSING_START_DATE, Referral
from porchlight.referrals.schemas import ReferralSummary
from porchlight.search.schemas import SearchSort


@dataclass(frozen=True)
class Ordering:
    column: SQLColumnExpression[Any]
    get_sort_key: Callable[[ReferralSummary], tuple[date, UUID]]
    cursor_type: TypeAdapter[Any]
    is_descending: bool = False

    def build_cursor_condition(self, cursor: str) -> ColumnElement[bool]:
        """Return the condition that selects the referrals after `cursor`."""
        key = tuple_(self.column, Referral.id)
        last_key: tuple[date, UUID] = decode_cursor(cursor, self.cursor_type)
        return key < last_key if self.is_descending else key > last_key

    def apply(self, statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        if self.is_descending:
            return statement.order_by(self.column.desc(), Referral.id.desc())
        return statement.order_by(self.column, Referral.id)


def get_arrival_key(referral: ReferralSummary) -> tuple[date, UUID]:
    return referral.received_at, referral.id


def get_start_date_key(referral: ReferralSummary) -> tuple[date, UUID]:
    return referral.requested_start or MISSING_START_DATE, referral.id


ORDERINGS = {
    SearchSort.NEWEST: Ordering(
        Referral.received_at, get_arrival_key, INSTANT_CURSOR, is_descending=True
    ),
    SearchSort.OLDEST: Ordering(Referral.received_at, get_arrival_key, INSTANT_CURSOR),
    SearchSort.START_DATE: Ordering(
        Referral.start_date_sort_key, get_start_date_key, TypeAdapter(tuple[date, UUID])
    ),
}
