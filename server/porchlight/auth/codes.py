"""The lifecycle of an address's sign-in code."""

import asyncio
import hmac
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.auth.errors import (
    AttemptsExhaustedError,
    CodeExpiredError,
    InvalidCodeError,
    ResendTooSoonError,
)
from porchlight.auth.models import SignInCode
from porchlight.auth.schemas import CODE_LENGTH
from porchlight.clock import get_current_time
from porchlight.rate_limits import (
    RateLimit,
    consume_rate_limit,
    count_seconds_until,
    decrement_rate_limit,
)
from porchlight.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS = 5
WRONG_CODE_LIMIT = RateLimit("wrong_codes", max_requests=15, window=timedelta(hours=1))


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def sign_code(settings: Settings, code: str) -> str:
    """Mix in SECRET_KEY, since a million codes are quickly tried against a stolen hash."""
    return hmac.digest(
        settings.secret_key.get_secret_value().encode(), code.encode(), "sha256"
    ).hex()


async def start_resend_timer(db: AsyncSession, *, email: str) -> None:
    """Raises ResendTooSoonError while the timer of `email` runs. The current code stays valid."""
    now = get_current_time()
    is_started = await db.scalar(
        insert(SignInCode)
        .values(email=email, attempt_count=0, sent_at=now, expires_at=now)
        .on_conflict_do_update(
            index_elements=[SignInCode.email],
            set_={"sent_at": now},
            where=SignInCode.sent_at <= now - RESEND_INTERVAL,
        )
        .returning(SignInCode.email)
    )
    if not is_started:
        sent_at = (await db.get_one(SignInCode, email)).sent_at
        raise ResendTooSoonError(retry_after_seconds=count_seconds_until(sent_at + RESEND_INTERVAL))


async def cancel_resend_timer(db: AsyncSession, *, email: str) -> None:
    sent_at = get_current_time() - RESEND_INTERVAL
    await db.execute(update(SignInCode).filter_by(email=email).values(sent_at=sent_at))


async def replace_code(db: AsyncSession, *, settings: Settings, email: str, code: str) -> None:
    """Make `code` the only code of `email`, whose resend timer has been started."""
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, sign_code(settings, code))
    await db.execute(
        update(SignInCode)
        .filter_by(email=email)
        .values(code_hash=code_hash, attempt_count=0, expires_at=get_current_time() + CODE_LIFETIME)
    )


async def redeem_code(db: AsyncSession, *, settings: Settings, email: str, code: str) -> None:
    """Use up `code`. The caller commits after a refusal too, so that the attempt counts."""
    # The lock serializes concurrent guesses.
    stored = await db.scalar(select(SignInCode).filter_by(email=email).with_for_update())
    if stored is None or stored.code_hash is None or get_current_time() >= stored.expires_at:
        raise CodeExpiredError
    if stored.attempt_count >= MAX_ATTEMPTS:
        raise AttemptsExhaustedError
    await consume_rate_limit(db, WRONG_CODE_LIMIT, subject=email)
    stored.attempt_count += 1
    signed_code = sign_code(settings, code)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, signed_code, stored.code_hash):
        raise InvalidCodeError(attempts_remaining=MAX_ATTEMPTS - stored.attempt_count)
    await decrement_rate_limit(db, WRONG_CODE_LIMIT, subject=email)
    stored.code_hash = None
