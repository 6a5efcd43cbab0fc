from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.schemas import Schema, Text
from porchlight.search.schemas import SearchCriteria, SearchFilters, SearchQuery, SearchSort

MAX_SAVED_VIEW_COUNT = 50

ViewName = Annotated[Text, Field(min_length=1, max_length=60)]


class SavedViewRequest(SearchCriteria):
    name: ViewName
    is_default: bool = False


class SavedViewUpdate(Schema):
    """An omitted or null field is unchanged. `filters` is replaced as a whole."""

    name: ViewName | None = None
    query: SearchQuery | None = None
    filters: SearchFilters | None = None
    sort: SearchSort | None = None
    is_default: bool | None = None


class SavedViewOrder(Schema):
    ids: list[UUID] = Field(max_length=MAX_SAVED_VIEW_COUNT)


class SavedViewResponse(Schema):
    id: UUID
    user_id: UUID
    name: str
    query: str
    filters: SearchFilters
    sort: SearchSort
    is_default: bool
    position: int
