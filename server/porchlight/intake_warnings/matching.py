"""Finds other referrals of the same patient."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from porchlight.agencies.models import User
from porchlight.intake_warnings.schemas import MatchedReferral
from porchlight.referrals.access import build_visibility_condition
from porchlight.referrals.enums import ReasonCode
from porchlight.referrals.models import Eligibility, Referral

MAX_MATCH_COUNT = 5

SourceReferral = aliased(Referral)
SourceEligibility = aliased(Eligibility)


async def list_matches_by_referral(
    db: AsyncSession, *, user: User, referral_ids: Sequence[UUID]
) -> defaultdict[UUID, list[MatchedReferral]]:
    """Return each referral's newest matches that `user` can see, in one query.

    A referral that was closed as a duplicate matches nothing.
    """
    candidates = select(
        Referral.id,
        Referral.external_id,
        Referral.status,
        Referral.version,
        Referral.received_on,
        Referral.received_at,
    ).where(
        build_visibility_condition(user),
        Referral.loss_reason_code.is_distinct_from(ReasonCode.DUPLICATE),
    )
    same_patient = candidates.add_columns(SourceReferral.id.label("source_id")).where(
        SourceReferral.id.in_(referral_ids),
        SourceReferral.patient_match_key == Referral.patient_match_key,
    )
    same_member = candidates.add_columns(SourceEligibility.referral_id.label("source_id")).where(
        SourceEligibility.referral_id.in_(referral_ids),
        SourceEligibility.member_match_key == Eligibility.member_match_key,
        Eligibility.referral_id == Referral.id,
    )
    pairs = union(same_patient, same_member).subquery()
    rank = func.row_number().over(
        partition_by=pairs.c.source_id, order_by=[pairs.c.received_at.desc(), pairs.c.id]
    )
    ranked = select(pairs, rank.label("rank")).where(pairs.c.id != pairs.c.source_id).subquery()

    matches = defaultdict(list)
    statement = select(ranked).where(ranked.c.rank <= MAX_MATCH_COUNT).order_by(ranked.c.rank)
    for row in await db.execute(statement):
        matches[row.source_id].append(MatchedReferral.model_validate(row))
    return matches
