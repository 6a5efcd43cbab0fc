"""Adds and lists a referral's emails."""

import asyncio
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.clock import get_current_time
from porchlight.documents.ingestion import run_ingestion
from porchlight.documents.models import DocumentType
from porchlight.documents.schemas import DocumentFields
from porchlight.documents.service import add_document
from porchlight.documents.transactions import commit_with_files
from porchlight.documents.upload_access import UploadAccess
from porchlight.emails.ingestion import StoredEmail, store_email
from porchlight.emails.models import EmailDirection, ReferralEmail
from porchlight.emails.schemas import EmailResponse
from porchlight.pagination import Page, PageParams, fetch_page
from porchlight.referrals.access import get_visible_referral
from porchlight.referrals.changes import record_referral_change
from porchlight.referrals.models import Referral


async def add_email(
    db: AsyncSession,
    *,
    access: UploadAccess,
    file: BinaryIO,
    direction: EmailDirection,
    media_directory: Path,
) -> tuple[ReferralEmail, bool]:
    """Store and commit a raw message. Return the email and whether this call created it."""
    async with commit_with_files(db, media_directory) as batch:
        stored_email = await run_ingestion(lambda: store_email(batch, file), is_platform=True)
        # The lock serializes concurrent retries, so that the later ones find the first.
        referral = await access.lock_referral()
        existing = await db.scalar(
            select(ReferralEmail).where(
                ReferralEmail.referral_id == referral.id,
                ReferralEmail.content_hash == stored_email.content_hash,
            )
        )
        if existing:
            await asyncio.to_thread(batch.delete_files)
            return existing, False
        return await _insert_email(db, referral, stored_email, direction), True


async def list_emails(
    db: AsyncSession, *, user: User, referral_id: UUID, params: PageParams
) -> Page[EmailResponse]:
    referral = await get_visible_referral(db, user=user, referral_id=referral_id)
    emails, next_cursor = await fetch_page(
        db,
        select(ReferralEmail).where(ReferralEmail.referral_id == referral.id),
        params=params,
        order_by=[ReferralEmail.sent_at, ReferralEmail.id],
        descending=True,
    )
    await record_audit_event(
        db,
        action=AuditAction.EMAILS_READ,
        agency_id=user.agency_id,
        user_id=user.id,
        referral_id=referral.id,
    )
    items = [EmailResponse.model_validate(email) for email in emails]
    return Page(items=items, next_cursor=next_cursor)


async def _insert_email(
    db: AsyncSession, referral: Referral, stored_email: StoredEmail, direction: EmailDirection
) -> ReferralEmail:
    documents = [
        await add_document(
            db,
            referral=referral,
            user_id=None,
            fields=DocumentFields(type=DocumentType.OTHER, name=name),
            stored_file=stored_file,
        )
        for name, stored_file in stored_email.named_files
    ]
    parsed = stored_email.parsed
    email = ReferralEmail(
        id=uuid4(),
        referral_id=referral.id,
        direction=direction,
        sender=parsed.sender,
        recipients=parsed.recipients,
        subject=parsed.subject,
        body_text=parsed.body_text,
        sent_at=parsed.sent_at or get_current_time(),
        attachment_doc_ids=[document.id for document in documents],
        skipped_attachment_names=stored_email.skipped_attachment_names,
        content_hash=stored_email.content_hash,
        storage_path=stored_email.storage_path,
    )
    db.add(email)
    await record_referral_change(
        db, referral, action=AuditAction.EMAIL_ADDED, user_id=None, resource_id=email.id
    )
    return email
