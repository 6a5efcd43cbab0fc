from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, Field

from porchlight.documents.limits import MAX_NAME_LENGTH
from porchlight.documents.models import DocumentType
from porchlight.documents.names import normalize_name
from porchlight.schemas import Schema, Text

DocumentId = Annotated[UUID, Path(alias="documentId")]
DocumentName = Annotated[Text, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]


class DocumentFields(Schema):
    """The text fields of an upload. `name` defaults to the file name."""

    client_id: UUID | None = None
    type: DocumentType
    name: DocumentName = ""


class StaffDocumentFields(DocumentFields):
    client_id: UUID


class DocumentUpdateRequest(Schema):
    type: DocumentType


class DocumentResponse(Schema):
    id: UUID
    client_id: UUID | None
    referral_id: UUID
    name: str
    type: DocumentType
    mime: str
    pages: int = Field(description="0 if the file is unreadable or needs a password.")
    size_bytes: int
    upload_state: Literal["uploaded"] = "uploaded"
    is_password_protected: bool
    has_thumbnail: bool
    uploaded_by: UUID | None
    created_at: datetime
