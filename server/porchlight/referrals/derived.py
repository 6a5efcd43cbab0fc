"""The columns of `referrals` that are computed from its other columns and its branch."""

from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from porchlight.agencies.models import Branch
from porchlight.referrals.deadline import build_assessment_deadline, has_assessment_deadline
from porchlight.referrals.models import Referral
from porchlight.referrals.normalization import build_patient_match_key, build_search_text

RECOMPUTE_BATCH_SIZE = 1000


def set_derived_columns(referral: Referral, *, time_zone: str) -> None:
    """Compute every derived column of `referral`, whose branch is in `time_zone`."""
    referral.search_text = build_search_text(
        [
            referral.external_id,
            referral.patient_first,
            referral.patient_last,
            referral.source_facility,
            *(f"{diagnosis['code']} {diagnosis['text']}" for diagnosis in referral.diagnoses),
        ]
    )
    referral.patient_match_key = build_patient_match_key(
        patient_first=referral.patient_first, patient_last=referral.patient_last, dob=referral.dob
    )
    set_local_dates(referral, time_zone=time_zone)


def set_local_dates(referral: Referral, *, time_zone: str) -> None:
    """Compute the derived columns that depend on `time_zone`."""
    referral.received_on = referral.received_at.astimezone(ZoneInfo(time_zone)).date()
    if has_assessment_deadline(service_line=referral.service_line, status=referral.status):
        referral.assessment_due_at = build_assessment_deadline(
            received_at=referral.received_at,
            discharge_at=referral.discharge_at,
            ordered_start=referral.ordered_start,
            time_zone=time_zone,
        ).due_at
    else:
        referral.assessment_due_at = None


async def recompute_branch_dates(db: AsyncSession, *, branch: Branch) -> None:
    """Update the referrals of `branch` after its time zone changed. `version` is unchanged."""
    statement = (
        select(Referral)
        .options(
            load_only(
                Referral.service_line,
                Referral.status,
                Referral.received_at,
                Referral.discharge_at,
                Referral.ordered_start,
                Referral.received_on,
                Referral.assessment_due_at,
            )
        )
        .where(Referral.branch_id == branch.id)
        .order_by(Referral.id)
        .with_for_update(key_share=True)
        .execution_options(yield_per=RECOMPUTE_BATCH_SIZE)
    )
    result = await db.stream_scalars(statement)
    async for referrals in result.partitions():
        for referral in referrals:
            set_local_dates(referral, time_zone=branch.time_zone)
        await db.flush()
