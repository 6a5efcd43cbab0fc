"""The routes that an agency's platform calls with its API key."""

from fastapi import APIRouter

from porchlight.platform_api import audit_events, branches, documents, emails, members, referrals

router = APIRouter(prefix="/platform", tags=["platform"])
for module in (branches, members, referrals, documents, emails, audit_events):
    router.include_router(module.router)
