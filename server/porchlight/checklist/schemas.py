from typing import Literal

from pydantic import Field

from porchlight.pagination import Page
from porchlight.referrals.enums import ChecklistKey, OverrideState
from porchlight.schemas import Schema

ItemState = Literal["missing", "received", "not_applicable"]


class OverrideRequest(Schema):
    override: OverrideState | None


class ChecklistItem(Schema):
    key: ChecklistKey
    state: ItemState
    is_automatic: bool = Field(description="The referral's data or documents complete the item.")
    override: OverrideState | None


class Checklist(Page[ChecklistItem]):
    """Always one page. An item that is not applicable is in neither count."""

    completed_count: int
    total_count: int
