from typing import Annotated

from fastapi import APIRouter, Query, Response

from porchlight.agencies.api_keys import CurrentAgency
from porchlight.database import DbSession
from porchlight.eligibility.schemas import EligibilityRequest, EligibilityResponse
from porchlight.eligibility.service import save_eligibility
from porchlight.pagination import Page
from porchlight.referrals.access import ExternalId, get_referral_by_external_id
from porchlight.referrals.intake import save_referral
from porchlight.referrals.queries import get_agency_detail
from porchlight.referrals.readback import (
    UpdatedReferralsParams,
    read_agency_referral,
    read_updated_referrals,
)
from porchlight.referrals.schemas import DeskStatusChangeRequest, ReferralDetail, ReferralRequest
from porchlight.referrals.status import change_status_at_desk

router = APIRouter(prefix="/referrals")


@router.put("/{externalId}", responses={201: {"model": ReferralDetail}})
async def put_platform_referral(
    db: DbSession,
    agency: CurrentAgency,
    external_id: ExternalId,
    body: ReferralRequest,
    response: Response,
) -> ReferralDetail:
    """Create or replace the platform's fields. Status, flags and chat never change."""
    _, is_created = await save_referral(
        db, agency_id=agency.id, external_id=external_id, request=body
    )
    if is_created:
        response.status_code = 201
    return await get_agency_detail(db, agency_id=agency.id, external_id=external_id)


@router.put("/{externalId}/eligibility", responses={201: {"model": EligibilityResponse}})
async def put_platform_eligibility(
    db: DbSession,
    agency: CurrentAgency,
    external_id: ExternalId,
    body: EligibilityRequest,
    response: Response,
) -> EligibilityResponse:
    referral = await get_referral_by_external_id(
        db, agency_id=agency.id, external_id=external_id, for_update=True
    )
    eligibility, is_created = await save_eligibility(db, referral=referral, request=body)
    if is_created:
        response.status_code = 201
    return EligibilityResponse.model_validate(eligibility)


@router.post("/{externalId}/status")
async def update_platform_status(
    db: DbSession, agency: CurrentAgency, external_id: ExternalId, body: DeskStatusChangeRequest
) -> ReferralDetail:
    """Record a status change that a member made at a desk."""
    referral = await get_referral_by_external_id(
        db, agency_id=agency.id, external_id=external_id, for_update=True
    )
    await change_status_at_desk(db, referral, change=body)
    return await get_agency_detail(db, agency_id=agency.id, external_id=external_id)


@router.get("")
async def list_platform_referrals(
    db: DbSession, agency: CurrentAgency, params: Annotated[UpdatedReferralsParams, Query()]
) -> Page[ReferralDetail]:
    """Referrals updated at or after `updatedSince`, oldest update first.

    `updatedAt` is set before its transaction commits. Poll with `updatedSince` 60 seconds before
    the start of the previous poll, and skip the `id` and `updatedAt` pairs already seen.
    """
    return await read_updated_referrals(db, agency_id=agency.id, params=params)


@router.get("/{externalId}")
async def get_platform_referral(
    db: DbSession, agency: CurrentAgency, external_id: ExternalId
) -> ReferralDetail:
    return await read_agency_referral(db, agency_id=agency.id, external_id=external_id)
