from tempfile import TemporaryFile

from fastapi import APIRouter, Request, Response, UploadFile

from porchlight.body_limit import set_body_limit
from porchlight.database import DbSession
from porchlight.documents.forms import BINARY_SCHEMA
from porchlight.documents.storage import translate_storage_errors
from porchlight.documents.upload_access import PlatformUploadAccess
from porchlight.emails import service
from porchlight.emails.models import EmailDirection
from porchlight.emails.schemas import EmailResponse
from porchlight.settings import AppSettings

MAX_EMAIL_BYTES = 35 * 1024 * 1024

router = APIRouter()


@router.post(
    "/referrals/{externalId}/emails",
    status_code=201,
    responses={200: {"model": EmailResponse, "description": "The same bytes were posted before."}},
    openapi_extra={
        "requestBody": {"required": True, "content": {"message/rfc822": {"schema": BINARY_SCHEMA}}}
    },
)
async def add_platform_email(
    request: Request,
    response: Response,
    db: DbSession,
    settings: AppSettings,
    access: PlatformUploadAccess,
    direction: EmailDirection = EmailDirection.IN,
) -> EmailResponse:
    """Add a raw message of up to 35 MB. Attachments of an accepted type become documents."""
    set_body_limit(request, MAX_EMAIL_BYTES)
    with TemporaryFile() as file:
        upload = UploadFile(file)
        with translate_storage_errors():
            async for chunk in request.stream():
                await upload.write(chunk)
        email, is_created = await service.add_email(
            db,
            access=access,
            file=file,
            direction=direction,
            media_directory=settings.media_directory,
        )
    response.status_code = 201 if is_created else 200
    return EmailResponse.model_validate(email)
