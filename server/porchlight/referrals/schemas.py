from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.eligibility.schemas import EligibilityResponse
from porchlight.referrals.deadline import AssessmentDeadline
from porchlight.referrals.enums import Channel, ReasonCode, ReferralStatus, ServiceLine
from porchlight.referrals.response_timer import ResponseTimer
from porchlight.schemas import (
    Date,
    DefaultingSchema,
    EmailAddress,
    Identifier,
    Instant,
    Name,
    NonNegativeInteger,
    Schema,
    Text,
)

MAX_DIAGNOSIS_COUNT = 50

BlankAsNone = AfterValidator(lambda text: text or None)
OptionalText = Annotated[Annotated[Text, Field(max_length=200)] | None, BlankAsNone]
OptionalLongText = Annotated[Annotated[Text, Field(max_length=500)] | None, BlankAsNone]


class Diagnosis(Schema):
    code: Annotated[Text, Field(max_length=20)]
    text: Annotated[Text, Field(max_length=500)]


class ReferralRequest(DefaultingSchema):
    """An omitted field is cleared, except `receivedAt`, which defaults to now and is then kept."""

    branch_code: Identifier
    service_line: ServiceLine
    patient_first: Name
    patient_last: Name
    dob: Date
    source_facility: Name
    ordering_physician: OptionalText = None
    ordering_physician_npi: OptionalText = None
    diagnoses: Annotated[list[Diagnosis], Field(max_length=MAX_DIAGNOSIS_COUNT)] | None = None
    requested_start: Date | None = None
    ordered_start: Date | None = None
    discharge_at: Instant | None = None
    patient_phone: OptionalText = None
    patient_address: OptionalLongText = None
    source_contact_name: OptionalText = None
    source_contact_phone: OptionalText = None
    channel: Channel | None = None
    received_at: Instant | None = None


class AssignmentRequest(Schema):
    version: NonNegativeInteger
    assignee_id: UUID | None


class StatusChangeRequest(Schema):
    version: NonNegativeInteger
    to: ReferralStatus
    reason: OptionalLongText = None
    reason_code: ReasonCode | None = None


class DeskStatusChangeRequest(StatusChangeRequest):
    member_email: EmailAddress


class ReferralSummary(Schema):
    id: UUID
    external_id: str
    status: ReferralStatus
    version: int
    allowed_statuses: list[ReferralStatus]
    branch_id: UUID
    service_line: ServiceLine
    patient_first: str
    patient_last: str
    source_facility: str
    assignee_id: UUID | None
    reviewed_by: list[UUID]
    requested_start: date | None
    received_at: datetime
    received_on: date
    updated_at: datetime
    open_flag_count: int
    last_message_sequence: int
    unread_count: int
    response_timer: ResponseTimer | None
    assessment_deadline: AssessmentDeadline | None


class ReferralDetail(ReferralSummary):
    agency_id: UUID
    branch_code: str
    dob: date
    ordering_physician: str | None
    ordering_physician_npi: str | None
    diagnoses: list[Diagnosis]
    ordered_start: date | None
    discharge_at: datetime | None
    patient_phone: str | None
    patient_address: str | None
    source_contact_name: str | None
    source_contact_phone: str | None
    channel: Channel | None
    eligibility: EligibilityResponse | None


class StatusChangeResponse(Schema):
    id: UUID
    referral_id: UUID
    from_status: ReferralStatus = Field(alias="from")
    to_status: ReferralStatus = Field(alias="to")
    by_user_id: UUID
    reason: str | None
    reason_code: ReasonCode | None
    at: datetime
