from datetime import date
from typing import Literal
from uuid import UUID

from porchlight.referrals.enums import ReferralStatus
from porchlight.schemas import Schema


class MatchedReferral(Schema):
    id: UUID
    external_id: str
    status: ReferralStatus
    version: int
    received_on: date


class IntakeWarning(Schema):
    kind: Literal["invalid_npi", "invalid_mbi", "possible_duplicate", "previous_patient"]
    matched_referral: MatchedReferral | None = None
