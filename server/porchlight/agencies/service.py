"""Creating and describing agencies."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.api_keys import generate_api_key, hash_api_key
from porchlight.agencies.models import Agency, AgencyDomain, Branch
from porchlight.agencies.schemas import (
    AgencyCredentials,
    AgencyRequest,
    AgencyResponse,
    BranchResponse,
    get_email_domain,
)
from porchlight.audit.models import ActorType, AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.errors import InvalidFieldsError, NotFoundError


async def link_domain(db: AsyncSession, *, agency_id: UUID, domain: str) -> None:
    is_linked = await db.scalar(
        insert(AgencyDomain)
        .values(domain=domain, agency_id=agency_id)
        .on_conflict_do_nothing()
        .returning(AgencyDomain.domain)
    )
    if not is_linked:
        message = f"emailDomains: {domain} already belongs to another agency"
        raise InvalidFieldsError(message, fields=["emailDomains"])


async def create_agency(db: AsyncSession, *, request: AgencyRequest) -> AgencyCredentials:
    api_key = generate_api_key()
    agency = Agency(name=request.name, api_key_hash=hash_api_key(api_key))
    db.add(agency)
    await db.flush()
    for domain in set(request.email_domains):
        await link_domain(db, agency_id=agency.id, domain=domain)
    await record_audit_event(
        db, action=AuditAction.AGENCY_CREATED, agency_id=agency.id, actor_type=ActorType.OPERATOR
    )
    return AgencyCredentials(agency_id=agency.id, api_key=api_key)


async def rotate_api_key(db: AsyncSession, *, agency_id: UUID) -> AgencyCredentials:
    agency = await db.get(Agency, agency_id)
    if agency is None:
        raise NotFoundError(f"No agency has id={agency_id}")
    api_key = generate_api_key()
    agency.api_key_hash = hash_api_key(api_key)
    await record_audit_event(
        db, action=AuditAction.API_KEY_ROTATED, agency_id=agency.id, actor_type=ActorType.OPERATOR
    )
    return AgencyCredentials(agency_id=agency.id, api_key=api_key)


async def find_agency_id(db: AsyncSession, *, email: str) -> UUID | None:
    """Return the agency that the domain of `email` is linked to."""
    return await db.scalar(select(AgencyDomain.agency_id).filter_by(domain=get_email_domain(email)))


async def describe_agency(db: AsyncSession, *, agency_id: UUID) -> AgencyResponse:
    agency = await db.get_one(Agency, agency_id)
    domains = await db.scalars(select(AgencyDomain.domain).filter_by(agency_id=agency_id))
    branches = await db.scalars(
        select(Branch).filter_by(agency_id=agency_id).order_by(Branch.name, Branch.code)
    )
    return AgencyResponse(
        id=agency.id,
        name=agency.name,
        email_domains=sorted(domains),
        branches=[BranchResponse.model_validate(branch) for branch in branches],
    )
