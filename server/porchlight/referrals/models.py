from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.agencies.models import Agency, Branch, User
from porchlight.orm import Base, CreatedAt, PrimaryKey
from porchlight.referrals.enums import (
    Channel,
    ChecklistKey,
    EligibilityResult,
    FlagKind,
    OverrideState,
    PayerType,
    ReasonCode,
    ReferralStatus,
    ServiceLine,
)

# Later than any date that the API accepts, so that a referral without a start date sorts last.
MISSING_START_DATE = date(9999, 1, 1)


class Referral(Base):
    __tablename__ = "referrals"
    __table_args__ = (
        UniqueConstraint("agency_id", "external_id"),
        # The columns after "id" let an ordered scan apply a filter without reading the table.
        Index("ix_referrals_received", "agency_id", "received_at", "id", "received_on"),
        Index(
            "ix_referrals_start_date",
            "agency_id",
            "start_date_sort_key",
            "id",
            "branch_id",
            "status",
            "assignee_id",
            "received_on",
            "source_facility",
        ),
        Index(None, "branch_id", "received_at", "id"),
        Index(None, "assignee_id", "received_at", "id"),
        Index(None, "agency_id", "status", "received_at", "id"),
        Index(None, "agency_id", "source_facility", "received_at", "id"),
        Index(None, "agency_id", "updated_at", "id"),
        Index(None, "agency_id", "patient_match_key"),
        Index(
            "ix_referrals_unassigned",
            "agency_id",
            "received_at",
            "id",
            postgresql_where=text("assignee_id IS NULL"),
        ),
        Index(
            "ix_referrals_flagged",
            "agency_id",
            "received_at",
            "id",
            postgresql_where=text("open_flag_count > 0"),
        ),
        Index(
            "ix_referrals_assessment_due",
            "agency_id",
            "assessment_due_at",
            postgresql_where=text("assessment_due_at IS NOT NULL"),
        ),
        Index(
            "ix_referrals_search",
            "agency_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    agency_id: Mapped[UUID] = mapped_column(ForeignKey(Agency.id))
    branch_id: Mapped[UUID] = mapped_column(ForeignKey(Branch.id))
    external_id: Mapped[str]
    service_line: Mapped[ServiceLine]
    status: Mapped[ReferralStatus] = mapped_column(default=ReferralStatus.NEW)
    version: Mapped[int] = mapped_column(default=1)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    reviewed_by: Mapped[list[UUID]] = mapped_column(default=list)

    patient_first: Mapped[str]
    patient_last: Mapped[str]
    dob: Mapped[date]
    patient_phone: Mapped[str | None]
    patient_address: Mapped[str | None]
    source_facility: Mapped[str]
    source_contact_name: Mapped[str | None]
    source_contact_phone: Mapped[str | None]
    channel: Mapped[Channel | None]
    ordering_physician: Mapped[str | None]
    ordering_physician_npi: Mapped[str | None]
    diagnoses: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    requested_start: Mapped[date | None]
    ordered_start: Mapped[date | None]
    discharge_at: Mapped[datetime | None]
    received_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]

    # Derived values, written under the row lock.
    search_text: Mapped[str]
    received_on: Mapped[date]
    start_date_sort_key: Mapped[date] = mapped_column(
        Computed(f"COALESCE(requested_start, '{MISSING_START_DATE}'::date)", persisted=True),
        deferred=True,
    )
    patient_match_key: Mapped[str]
    assessment_due_at: Mapped[datetime | None]
    first_action_at: Mapped[datetime | None]
    loss_reason_code: Mapped[ReasonCode | None]
    open_flag_count: Mapped[int] = mapped_column(default=0)
    last_message_sequence: Mapped[int] = mapped_column(default=0)


class StatusChange(Base):
    __tablename__ = "status_changes"

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), index=True)
    from_status: Mapped[ReferralStatus]
    to_status: Mapped[ReferralStatus]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    reason: Mapped[str | None]
    reason_code: Mapped[ReasonCode | None]
    at: Mapped[CreatedAt]


class Assignment(Base):
    """A change of assignee. `by_user_id` is null when the platform caused it."""

    __tablename__ = "assignments"

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), index=True)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    at: Mapped[CreatedAt]


class Eligibility(Base):
    __tablename__ = "eligibilities"

    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), primary_key=True)
    payer: Mapped[str]
    payer_type: Mapped[PayerType | None]
    member_id: Mapped[str]
    result: Mapped[EligibilityResult]
    detail: Mapped[str]
    checked_at: Mapped[datetime]
    # The normalized payer and member ID, for finding duplicates.
    member_match_key: Mapped[str | None] = mapped_column(index=True)


class Flag(Base):
    __tablename__ = "flags"

    id: Mapped[PrimaryKey]
    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), index=True)
    kind: Mapped[FlagKind]
    note: Mapped[str]
    open: Mapped[bool] = mapped_column(default=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[CreatedAt]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    resolved_at: Mapped[datetime | None]


class ChecklistOverride(Base):
    __tablename__ = "checklist_overrides"

    referral_id: Mapped[UUID] = mapped_column(ForeignKey(Referral.id), primary_key=True)
    key: Mapped[ChecklistKey] = mapped_column(primary_key=True)
    state: Mapped[OverrideState]
