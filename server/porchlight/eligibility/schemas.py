from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.referrals.enums import EligibilityResult, PayerType
from porchlight.schemas import Instant, Name, Schema, Text

# A pending or failed check can have a null detail.
NoneAsBlank = AfterValidator(lambda text: text or "")


class EligibilityRequest(Schema):
    payer: Name
    payer_type: PayerType | None = None
    member_id: Annotated[Text, Field(max_length=100)]
    result: EligibilityResult
    detail: Annotated[Annotated[Text, Field(max_length=2000)] | None, NoneAsBlank]
    checked_at: Instant


class EligibilityResponse(Schema):
    referral_id: UUID
    payer: str
    payer_type: PayerType | None
    member_id: str
    result: EligibilityResult
    detail: str
    checked_at: datetime
