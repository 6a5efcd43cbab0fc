"""Sign-in by emailed code.

An unknown address at a linked domain takes the same steps and gets the same answers as a member's,
so that nobody can find out who works at an agency. It is sent no email and no code verifies.
"""

import secrets
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.members import find_member, lock_active_member
from porchlight.agencies.models import User
from porchlight.agencies.service import find_agency_id
from porchlight.audit.models import ActorType, AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.auth import codes
from porchlight.auth.errors import AccessEndedError, AgencyNotFoundError, CodeExpiredError
from porchlight.auth.models import UserSession
from porchlight.auth.sessions import start_session
from porchlight.database import DatabaseUnavailableError
from porchlight.errors import ApiError
from porchlight.mail import MailUnavailableError, check_mail_server, send_email
from porchlight.settings import Settings

EMAIL_SUBJECT = "Your Porchlight sign-in code"
EMAIL_BODY = """Your Porchlight sign-in code is:

{code}

It works once, for the next {minutes} minutes. Don't share it with anyone.
If you didn't ask for a code, you can ignore this email.
"""


@dataclass(frozen=True)
class SignInAttempt:
    agency_id: UUID
    user: User | None
    client_address: str

    async def record(self, db: AsyncSession, action: AuditAction, **details: str) -> None:
        is_authenticated = action is AuditAction.SIGN_IN_SUCCEEDED
        await record_audit_event(
            db,
            action=action,
            agency_id=self.agency_id,
            user_id=self.user.id if self.user else None,
            actor_type=ActorType.USER if is_authenticated else ActorType.ANONYMOUS,
            details={"clientAddress": self.client_address, **details},
        )

    async def commit_failure(self, db: AsyncSession, error: ApiError) -> None:
        """Commit here, because raising `error` rolls the request's transaction back."""
        await self.record(db, AuditAction.SIGN_IN_FAILED, reason=error.code)
        await db.commit()


async def find_attempt(
    db: AsyncSession, *, email: str, client_address: str
) -> SignInAttempt | None:
    """Return None if the domain is not linked. Raises AccessEndedError for a removed member."""
    agency_id = await find_agency_id(db, email=email)
    if agency_id is None:
        return None
    user = await find_member(db, agency_id=agency_id, email=email)
    attempt = SignInAttempt(agency_id, user, client_address)
    if user is not None and not user.active:
        error = AccessEndedError()
        await attempt.commit_failure(db, error)
        raise error
    return attempt


async def deliver_code(settings: Settings, *, user: User | None) -> str:
    """Email a new code to `user` and return it. Without a user, return a value nobody can enter."""
    if user is None:
        await check_mail_server(settings)
        return secrets.token_hex()
    code = codes.generate_code()
    body = EMAIL_BODY.format(code=code, minutes=codes.CODE_LIFETIME.seconds // 60)
    await send_email(settings, to=user.email, subject=EMAIL_SUBJECT, body=body)
    return code


async def request_code(
    db: AsyncSession, *, settings: Settings, email: str, client_address: str
) -> None:
    attempt = await find_attempt(db, email=email, client_address=client_address)
    if attempt is None:
        raise AgencyNotFoundError
    await codes.start_resend_timer(db, email=email)
    # A slow mail server must not hold a database connection.
    await db.commit()
    try:
        code = await deliver_code(settings, user=attempt.user)
    except MailUnavailableError as error:
        await codes.cancel_resend_timer(db, email=email)
        await attempt.commit_failure(db, error)
        raise
    await codes.replace_code(db, settings=settings, email=email, code=code)
    await attempt.record(db, AuditAction.CODE_REQUESTED)


async def verify_code(
    db: AsyncSession, *, settings: Settings, email: str, code: str, client_address: str
) -> tuple[User, UserSession]:
    attempt = await find_attempt(db, email=email, client_address=client_address)
    if attempt is None:
        raise CodeExpiredError
    try:
        if attempt.user is not None:
            await lock_active_member(db, attempt.user)
        await codes.redeem_code(db, settings=settings, email=email, code=code)
        if attempt.user is None:
            raise CodeExpiredError
    except DatabaseUnavailableError:
        raise
    except ApiError as error:
        await attempt.commit_failure(db, error)
        raise
    await attempt.record(db, AuditAction.SIGN_IN_SUCCEEDED)
    return attempt.user, start_session(db, user=attempt.user)
