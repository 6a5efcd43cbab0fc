from functools import partial

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from porchlight.audit.models import AuditAction
from porchlight.auth.dependencies import CurrentUser
from porchlight.database import DbSession
from porchlight.documents import service
from porchlight.documents.forms import BINARY_SCHEMA, describe_upload_body, read_upload
from porchlight.documents.ingestion import store_scan, store_staff_file
from porchlight.documents.limits import MAX_SCAN_PAGES
from porchlight.documents.media_types import MediaType
from porchlight.documents.responses import (
    build_document_response,
    build_file_response,
    describe_file_response,
)
from porchlight.documents.schemas import (
    DocumentId,
    DocumentResponse,
    DocumentUpdateRequest,
    StaffDocumentFields,
)
from porchlight.documents.upload_access import StaffUploadAccess
from porchlight.errors import NotFoundError
from porchlight.pagination import Page, PageQuery
from porchlight.referrals.access import ReferralId, get_visible_referral
from porchlight.settings import AppSettings

router = APIRouter(tags=["documents"])


@router.get("/referrals/{referralId}/documents")
async def list_documents(
    db: DbSession, user: CurrentUser, referral_id: ReferralId, params: PageQuery
) -> Page[DocumentResponse]:
    """List the referral's documents, newest first."""
    referral = await get_visible_referral(db, user=user, referral_id=referral_id)
    return await service.list_documents(db, referral=referral, user_id=user.id, params=params)


@router.post(
    "/referrals/{referralId}/documents",
    status_code=201,
    responses={200: {"model": DocumentResponse, "description": "`clientId` is repeated."}},
    openapi_extra=describe_upload_body(
        required=["clientId", "type"],
        pages={"type": "array", "items": BINARY_SCHEMA, "maxItems": MAX_SCAN_PAGES},
    ),
)
async def upload_document(
    request: Request,
    response: Response,
    db: DbSession,
    settings: AppSettings,
    access: StaffUploadAccess,
) -> DocumentResponse:
    """Add one `file` (PDF, JPEG or PNG), or up to 30 `pages` (JPEG or PNG) as one PDF."""
    async with read_upload(request, StaffDocumentFields) as upload:
        document, is_created = await service.upload_document(
            db,
            access=access,
            fields=upload.fields,
            store_content=(
                partial(store_scan, pages=upload.pages)
                if upload.file is None
                else partial(store_staff_file, file=upload.file)
            ),
            media_directory=settings.media_directory,
        )
    response.status_code = 201 if is_created else 200
    return DocumentResponse.model_validate(document)


@router.patch("/documents/{documentId}")
async def update_document(
    db: DbSession, user: CurrentUser, document_id: DocumentId, update: DocumentUpdateRequest
) -> DocumentResponse:
    """Correct the document's type."""
    document = await service.change_document_type(
        db, user=user, document_id=document_id, document_type=update.type
    )
    return DocumentResponse.model_validate(document)


@router.get(
    "/documents/{documentId}/file",
    response_class=FileResponse,
    responses=describe_file_response(*MediaType),
)
async def download_document(
    db: DbSession, settings: AppSettings, user: CurrentUser, document_id: DocumentId
) -> FileResponse:
    document = await service.get_visible_document(db, user=user, document_id=document_id)
    await service.record_download(db, document, agency_id=user.agency_id, user_id=user.id)
    return await build_document_response(document, media_directory=settings.media_directory)


@router.get(
    "/documents/{documentId}/thumbnail",
    response_class=FileResponse,
    responses=describe_file_response(MediaType.JPEG),
)
async def download_thumbnail(
    db: DbSession, settings: AppSettings, user: CurrentUser, document_id: DocumentId
) -> FileResponse:
    """Return the first page within 320 pixels, or 404 unless the document `hasThumbnail`."""
    document = await service.get_visible_document(db, user=user, document_id=document_id)
    if document.thumbnail_path is None:
        raise NotFoundError("The document has no thumbnail.")
    await service.record_download(
        db,
        document,
        agency_id=user.agency_id,
        user_id=user.id,
        action=AuditAction.THUMBNAIL_DOWNLOADED,
    )
    return await build_file_response(
        settings.media_directory / document.thumbnail_path, media_type=MediaType.JPEG
    )
