from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.intake_warnings.identifiers import is_valid_mbi, is_valid_npi
from porchlight.intake_warnings.matching import list_matches_by_referral
from porchlight.intake_warnings.schemas import IntakeWarning, MatchedReferral
from porchlight.referrals.enums import PayerType
from porchlight.referrals.schemas import ReferralDetail
from porchlight.referrals.transitions import FINAL_STATUSES


async def list_warnings_by_referral(
    db: AsyncSession, *, user: User, referrals: Sequence[ReferralDetail]
) -> dict[UUID, list[IntakeWarning]]:
    """Return the warnings of `referrals` in one query. Only an open referral reports matches."""
    open_ids = [referral.id for referral in referrals if referral.status not in FINAL_STATUSES]
    matches = await list_matches_by_referral(db, user=user, referral_ids=open_ids)
    return {
        referral.id: list(build_warnings(referral, matches=matches[referral.id]))
        for referral in referrals
    }


def build_warnings(
    referral: ReferralDetail, *, matches: Sequence[MatchedReferral]
) -> Iterator[IntakeWarning]:
    if referral.ordering_physician_npi and not is_valid_npi(referral.ordering_physician_npi):
        yield IntakeWarning(kind="invalid_npi")

    eligibility = referral.eligibility
    if (
        eligibility
        and eligibility.payer_type == PayerType.MEDICARE
        and not is_valid_mbi(eligibility.member_id)
    ):
        yield IntakeWarning(kind="invalid_mbi")

    for match in matches:
        if match.status in FINAL_STATUSES:
            yield IntakeWarning(kind="previous_patient", matched_referral=match)
        else:
            yield IntakeWarning(kind="possible_duplicate", matched_referral=match)
