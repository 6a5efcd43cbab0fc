from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from porchlight.agencies.schemas import UserResponse
from porchlight.agencies.service import describe_agency
from porchlight.auth import sign_in
from porchlight.auth.codes import RESEND_INTERVAL
from porchlight.auth.dependencies import CurrentAuthentication, get_current_user
from porchlight.auth.schemas import CodeRequest, CodeResponse, SessionResponse, VerifyRequest
from porchlight.auth.sessions import IDLE_TIMEOUT, SESSION_LIFETIME, end_session
from porchlight.auth.tokens import encode_token
from porchlight.database import DbSession
from porchlight.rate_limits import RateLimit, consume_rate_limit
from porchlight.settings import AppSettings

CLIENT_LIMIT = RateLimit("sign_in_requests", max_requests=300, window=timedelta(minutes=10))
MAX_CLIENT_ADDRESS_LENGTH = 64

router = APIRouter(prefix="/auth", tags=["auth"])


async def count_client_request(request: Request, db: DbSession) -> str:
    """Count the request against its client's address, and return that address.

    Uvicorn takes the address from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS.
    """
    address = request.client.host[:MAX_CLIENT_ADDRESS_LENGTH] if request.client else "unknown"
    await consume_rate_limit(db, CLIENT_LIMIT, subject=address)
    # The request counts even if it is then refused.
    await db.commit()
    return address


ClientAddress = Annotated[str, Depends(count_client_request)]


@router.post("/code", status_code=202)
async def request_code(
    db: DbSession, settings: AppSettings, client_address: ClientAddress, body: CodeRequest
) -> CodeResponse:
    """Email a sign-in code, which replaces any earlier one.

    Errors: 404 `agency_not_found`, 403 `access_ended`, 429 `resend_too_soon` or `rate_limited`,
    503 `mail_unavailable`.
    """
    await sign_in.request_code(
        db, settings=settings, email=body.email, client_address=client_address
    )
    return CodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@router.post("/verify")
async def verify_code(
    db: DbSession, settings: AppSettings, client_address: ClientAddress, body: VerifyRequest
) -> SessionResponse:
    """Exchange a code for a session.

    Errors: 400 `invalid_code` or `code_expired`, 403 `access_ended`, 429 `attempts_exhausted` or
    `rate_limited`.
    """
    user, session = await sign_in.verify_code(
        db, settings=settings, email=body.email, code=body.code, client_address=client_address
    )
    return SessionResponse(
        token=encode_token(settings, session),
        expires_at=session.expires_at,
        expires_in_seconds=int(SESSION_LIFETIME.total_seconds()),
        idle_timeout_seconds=int(IDLE_TIMEOUT.total_seconds()),
        user=UserResponse.model_validate(user),
        agency=await describe_agency(db, agency_id=user.agency_id),
    )


@router.post("/activity", status_code=204, dependencies=[Depends(get_current_user)])
async def report_activity() -> None:
    """Restart the idle timeout, as every authenticated foreground request does."""


@router.post("/sign-out", status_code=204)
async def sign_out(db: DbSession, authentication: CurrentAuthentication) -> None:
    """End this session and close its sockets."""
    await end_session(db, authentication)
