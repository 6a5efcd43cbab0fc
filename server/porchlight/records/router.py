from fastapi import APIRouter, Response
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Receive, Scope, Send

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.records.schemas import OfflineSnapshot, ReferralRecord
from porchlight.records.service import load_records, load_snapshot
from porchlight.referrals.access import ReferralId
from porchlight.referrals.queries import read_referral

COMPRESSION_LEVEL = 4

router = APIRouter(tags=["referrals"])


class CompressedJsonResponse(Response):
    """Compresses one route's JSON for a client that accepts gzip, at no cost to other routes."""

    media_type = "application/json"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        compress = GZipMiddleware(super().__call__, minimum_size=0, compresslevel=COMPRESSION_LEVEL)
        await compress(scope, receive, send)


@router.get("/referrals/{referralId}/record")
async def get_record(db: DbSession, user: CurrentUser, referral_id: ReferralId) -> ReferralRecord:
    referral = await read_referral(db, user=user, referral_id=referral_id, section="record")
    [record] = await load_records(db, user=user, referrals=[referral])
    return record


@router.get("/offline-snapshot", response_model=OfflineSnapshot)
async def get_offline_snapshot(db: DbSession, user: CurrentUser) -> Response:
    """The newest 500 visible referrals, newest first."""
    snapshot = await load_snapshot(db, user=user)
    return CompressedJsonResponse(snapshot.model_dump_json())
