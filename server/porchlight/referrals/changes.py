"""The steps that every change to a referral shares. Callers hold the referral's row lock."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.audit.models import ActorType, AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.realtime.events import ReferralChanged, publish_event
from porchlight.referrals.errors import VersionConflictError
from porchlight.referrals.models import Referral


def check_version(referral: Referral, *, expected_version: int) -> None:
    if referral.version != expected_version:
        raise VersionConflictError(
            f"version={expected_version} is not the current version={referral.version}"
        )


async def record_referral_change(
    db: AsyncSession,
    referral: Referral,
    *,
    action: AuditAction,
    user_id: UUID | None,
    actor_type: ActorType | None = None,
    resource_id: UUID | None = None,
    details: Mapping[str, object] | None = None,
    previous_branch_id: UUID | None = None,
) -> None:
    """Set `updated_at`, publish `referral.changed` and audit `action`, but keep `version`.

    A `user_id` of None is the platform.
    """
    referral.updated_at = get_current_time()
    await publish_event(
        db, ReferralChanged(referral_id=referral.id, previous_branch_id=previous_branch_id)
    )
    await record_audit_event(
        db,
        action=action,
        agency_id=referral.agency_id,
        user_id=user_id,
        actor_type=actor_type,
        referral_id=referral.id,
        resource_id=resource_id,
        details=details,
    )
