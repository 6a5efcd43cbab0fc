from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from porchlight.pagination import PageParams
from porchlight.referrals.enums import ReferralStatus, ServiceLine
from porchlight.schemas import Date, DefaultingSchema, Name, Text

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200
MAX_FILTER_VALUE_COUNT = 500


class SearchSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    START_DATE = "start_date"


def check_query_length(query: str) -> str:
    if 0 < len(query) < MIN_QUERY_LENGTH:
        raise ValueError(f"expected an empty string or at least {MIN_QUERY_LENGTH} characters")
    return query


SearchQuery = Annotated[
    Text, Field(max_length=MAX_QUERY_LENGTH), AfterValidator(check_query_length)
]


def parse_assignee_filter(value: object) -> UUID | str:
    """Parse before the union does, which would report one error for each of its members."""
    return "unassigned" if value == "unassigned" else UUID(str(value))


AssigneeFilter = Annotated[UUID | Literal["unassigned"], BeforeValidator(parse_assignee_filter)]


class SearchFilters(DefaultingSchema):
    """Filters combine with AND. A null or empty filter matches every referral."""

    statuses: list[ReferralStatus] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    service_line: ServiceLine | None = None
    branch_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    assignee_id: AssigneeFilter | None = None
    from_date: Date | None = Field(default=None, alias="from")
    to_date: Date | None = Field(default=None, alias="to")
    has_flags: bool | None = None
    due_soon: bool | None = None
    source_facility: Name | None = None


class SearchCriteria(DefaultingSchema):
    query: SearchQuery = ""
    filters: SearchFilters = Field(default_factory=SearchFilters)
    sort: SearchSort = SearchSort.NEWEST


class SearchRequest(SearchCriteria, PageParams):
    pass
