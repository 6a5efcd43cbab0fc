"""Adds, lists, reads and corrects documents, for staff and for the platform."""

import asyncio
from collections.abc import Callable
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.agencies.models import User
from porchlight.audit.models import AuditAction
from porchlight.audit.service import record_audit_event
from porchlight.documents.ingestion import StoredFile, run_ingestion
from porchlight.documents.models import Document, DocumentType
from porchlight.documents.schemas import DocumentFields, DocumentResponse
from porchlight.documents.storage import FileBatch
from porchlight.documents.transactions import commit_with_files
from porchlight.documents.upload_access import UploadAccess
from porchlight.errors import NotFoundError
from porchlight.pagination import Page, PageParams, fetch_page
from porchlight.referrals.access import build_visibility_condition, get_visible_referral
from porchlight.referrals.changes import record_referral_change
from porchlight.referrals.models import Referral


async def upload_document(
    db: AsyncSession,
    *,
    access: UploadAccess,
    fields: DocumentFields,
    store_content: Callable[[FileBatch], StoredFile],
    media_directory: Path,
) -> tuple[Document, bool]:
    """Store and commit an upload. Return the document and whether this call created it."""
    async with commit_with_files(db, media_directory) as batch:
        stored_file = await run_ingestion(
            lambda: store_content(batch), is_platform=access.user_id is None
        )
        # The lock serializes concurrent retries, so that the later ones find the first.
        referral = await access.lock_referral()
        if existing := await _find_document(db, referral=referral, client_id=fields.client_id):
            await asyncio.to_thread(batch.delete_files)
            return existing, False
        document = await add_document(
            db, referral=referral, user_id=access.user_id, fields=fields, stored_file=stored_file
        )
        return document, True


async def add_document(
    db: AsyncSession,
    *,
    referral: Referral,
    user_id: UUID | None,
    fields: DocumentFields,
    stored_file: StoredFile,
) -> Document:
    """Add the row for `stored_file`. The caller holds the lock on `referral`."""
    document = Document(
        id=uuid4(),
        referral_id=referral.id,
        client_id=fields.client_id,
        name=fields.name,
        type=fields.type,
        mime=stored_file.media_type.value,
        pages=stored_file.page_count,
        size_bytes=stored_file.size_bytes,
        is_password_protected=stored_file.is_password_protected,
        storage_path=stored_file.storage_path,
        thumbnail_path=stored_file.thumbnail_path,
        uploaded_by=user_id,
    )
    db.add(document)
    await record_referral_change(
        db, referral, action=AuditAction.DOCUMENT_UPLOADED, user_id=user_id, resource_id=document.id
    )
    return document


async def list_documents(
    db: AsyncSession, *, referral: Referral, user_id: UUID | None, params: PageParams
) -> Page[DocumentResponse]:
    documents, next_cursor = await fetch_page(
        db,
        select(Document).where(Document.referral_id == referral.id),
        params=params,
        order_by=[Document.created_at, Document.id],
        descending=True,
    )
    await record_audit_event(
        db,
        action=AuditAction.DOCUMENTS_LISTED,
        agency_id=referral.agency_id,
        user_id=user_id,
        referral_id=referral.id,
    )
    items = [DocumentResponse.model_validate(document) for document in documents]
    return Page(items=items, next_cursor=next_cursor)


async def get_visible_document(db: AsyncSession, *, user: User, document_id: UUID) -> Document:
    return await _get_document(db, document_id, build_visibility_condition(user))


async def get_agency_document(db: AsyncSession, *, agency_id: UUID, document_id: UUID) -> Document:
    return await _get_document(db, document_id, Referral.agency_id == agency_id)


async def record_download(
    db: AsyncSession,
    document: Document,
    *,
    agency_id: UUID,
    user_id: UUID | None,
    action: AuditAction = AuditAction.DOCUMENT_DOWNLOADED,
) -> None:
    await record_audit_event(
        db,
        action=action,
        agency_id=agency_id,
        user_id=user_id,
        referral_id=document.referral_id,
        resource_id=document.id,
    )


async def change_document_type(
    db: AsyncSession, *, user: User, document_id: UUID, document_type: DocumentType
) -> Document:
    document = await get_visible_document(db, user=user, document_id=document_id)
    referral = await get_visible_referral(
        db, user=user, referral_id=document.referral_id, for_update=True
    )
    # A teammate may have changed the type before the lock was granted.
    await db.refresh(document)
    if document.type != document_type:
        details = {"from": document.type, "to": document_type}
        document.type = document_type
        await record_referral_change(
            db,
            referral,
            action=AuditAction.DOCUMENT_UPDATED,
            user_id=user.id,
            resource_id=document.id,
            details=details,
        )
    return document


async def _get_document(
    db: AsyncSession, document_id: UUID, referral_condition: ColumnElement[bool]
) -> Document:
    document = await db.scalar(
        select(Document).join(Referral).where(Document.id == document_id, referral_condition)
    )
    if document is None:
        raise NotFoundError
    return document


async def _find_document(
    db: AsyncSession, *, referral: Referral, client_id: UUID | None
) -> Document | None:
    if client_id is None:
        return None
    return await db.scalar(
        select(Document).where(Document.referral_id == referral.id, Document.client_id == client_id)
    )
