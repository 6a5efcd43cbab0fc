"""Document reads for callers that have already checked the referrals' visibility."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.documents.models import Document
from porchlight.documents.schemas import DocumentResponse

SELECT_DOCUMENTS = (
    select(Document.__table__, Document.thumbnail_path.is_not(None).label("has_thumbnail"))
    .where(Document.referral_id == any_(bindparam("referral_ids")))
    .order_by(Document.created_at.desc(), Document.id.desc())
)


async def list_documents_by_referral(
    db: AsyncSession, *, referral_ids: Collection[UUID]
) -> defaultdict[UUID, list[DocumentResponse]]:
    """Return each referral's documents, newest first, in one query."""
    documents = defaultdict(list)
    for row in await db.execute(SELECT_DOCUMENTS, {"referral_ids": list(referral_ids)}):
        documents[row.referral_id].append(DocumentResponse.model_validate(row._asdict()))
    return documents
