from uuid import UUID, uuid4

import pytest

from porchlight.messages.models import Message
from porchlight.notifications.models import Notification
from porchlight.referrals.models import Flag
from porchlight.saved_views.models import SavedView
from tests.routes.operations import PATIENT_NAME, SAVED_VIEW_ID, UPLOAD


@pytest.fixture
async def referral(create_referral):
    """A referral that names the patient in every field that a list or an aggregate shows."""
    return await create_referral(patient_last=PATIENT_NAME, source_facility=PATIENT_NAME)


@pytest.fixture
async def path_values(client, insert_row, branch, member, referral):
    """Create a record of each kind for `member`, and return the path parameters for them."""
    referral_id, user_id = referral.id, member.id
    flag = await insert_row(
        Flag(referral_id=referral_id, kind="other", note=PATIENT_NAME, created_by=user_id)
    )
    message = {"client_id": uuid4(), "sequence": 1, "author_id": user_id, "text": PATIENT_NAME}
    await insert_row(Message(referral_id=referral_id, **message))
    await insert_row(Notification(referral_id=referral_id, user_id=user_id, kind="new_referral"))
    view = {"name": PATIENT_NAME, "query": "", "filters": {}, "sort": "newest", "position": 0}
    await insert_row(SavedView(id=UUID(SAVED_VIEW_ID), user_id=user_id, **view))
    document = await client.post(
        f"/referrals/{referral_id}/documents",
        data={"clientId": str(uuid4()), "type": "orders", "name": PATIENT_NAME},
        files=UPLOAD["files"],
    )
    return {
        "branchCode": branch.code,
        "documentId": document.json()["id"],
        "email": member.email,
        "externalId": referral.external_id,
        "flagId": flag.id,
        "key": "orders",
        "referralId": referral_id,
        "token": "device",
        "viewId": SAVED_VIEW_ID,
    }


@pytest.fixture
def authorize_client(create_client, sign_in, agency, member):
    """Return a client with the kind of credential that `operation` takes."""

    async def _authorize_client(operation, *, agency=agency, member=member):
        if operation.security_scheme == "apiKey":
            return create_client(agency.api_key)
        return await sign_in(member)

    return _authorize_client
