from fastapi import APIRouter

from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.insights.schemas import Insights, InsightsPeriod
from porchlight.insights.service import load_insights

router = APIRouter(tags=["insights"])


@router.get("/insights")
async def get_insights(
    db: DbSession, user: CurrentUser, days: InsightsPeriod = InsightsPeriod.MONTH
) -> Insights:
    return await load_insights(db, user=user, days=days)
