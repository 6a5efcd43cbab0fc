from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from porchlight.database import DbSession
from porchlight.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(db: DbSession) -> HealthResponse:
    """Return 200 when the database answers."""
    await db.execute(select(1))
    return HealthResponse()
