from functools import partial

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from porchlight.agencies.api_keys import CurrentAgency
from porchlight.database import DbSession
from porchlight.documents import service
from porchlight.documents.forms import describe_upload_body, read_upload
from porchlight.documents.ingestion import store_received_file
from porchlight.documents.media_types import MediaType
from porchlight.documents.responses import build_document_response, describe_file_response
from porchlight.documents.schemas import DocumentFields, DocumentId, DocumentResponse
from porchlight.documents.upload_access import PlatformUploadAccess
from porchlight.errors import InvalidFieldsError
from porchlight.pagination import Page, PageQuery
from porchlight.referrals.access import ExternalId, get_referral_by_external_id
from porchlight.settings import AppSettings

router = APIRouter()


@router.get("/referrals/{externalId}/documents")
async def list_platform_documents(
    db: DbSession, agency: CurrentAgency, external_id: ExternalId, params: PageQuery
) -> Page[DocumentResponse]:
    """List the referral's documents, newest first."""
    referral = await get_referral_by_external_id(db, agency_id=agency.id, external_id=external_id)
    return await service.list_documents(db, referral=referral, user_id=None, params=params)


@router.post(
    "/referrals/{externalId}/documents",
    status_code=201,
    responses={200: {"model": DocumentResponse, "description": "`clientId` is repeated."}},
    openapi_extra=describe_upload_body(required=["file", "type"]),
)
async def upload_platform_document(
    request: Request,
    response: Response,
    db: DbSession,
    settings: AppSettings,
    access: PlatformUploadAccess,
) -> DocumentResponse:
    """Add a PDF, JPEG, PNG or TIFF, which becomes a PDF. An unreadable one has `pages: 0`."""
    async with read_upload(request, DocumentFields) as upload:
        if upload.file is None:
            raise InvalidFieldsError("file: expected one file, not pages", fields=["file"])
        document, is_created = await service.upload_document(
            db,
            access=access,
            fields=upload.fields,
            store_content=partial(store_received_file, file=upload.file),
            media_directory=settings.media_directory,
        )
    response.status_code = 201 if is_created else 200
    return DocumentResponse.model_validate(document)


@router.get(
    "/documents/{documentId}/file",
    response_class=FileResponse,
    responses=describe_file_response(*MediaType),
)
async def download_platform_document(
    db: DbSession, settings: AppSettings, agency: CurrentAgency, document_id: DocumentId
) -> FileResponse:
    document = await service.get_agency_document(db, agency_id=agency.id, document_id=document_id)
    await service.record_download(db, document, agency_id=agency.id, user_id=None)
    return await build_document_response(document, media_directory=settings.media_directory)
