from typing import Annotated

from fastapi import APIRouter, Path, Response

from porchlight.agencies import branch_changes
from porchlight.agencies.api_keys import CurrentAgency
from porchlight.agencies.schemas import BranchRequest, PlatformBranchResponse
from porchlight.database import DbSession
from porchlight.schemas import Identifier

router = APIRouter()


@router.put("/branches/{branchCode}", responses={201: {"model": PlatformBranchResponse}})
async def put_branch(
    db: DbSession,
    agency: CurrentAgency,
    code: Annotated[Identifier, Path(alias="branchCode")],
    body: BranchRequest,
    response: Response,
) -> PlatformBranchResponse:
    """Create (201) or replace (200) a branch. An omitted `responseTargetMinutes` is 30."""
    branch, is_created = await branch_changes.put_branch(
        db, agency_id=agency.id, code=code, request=body
    )
    response.status_code = 201 if is_created else 200
    return PlatformBranchResponse.model_validate(branch)
