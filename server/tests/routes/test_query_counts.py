from uuid import uuid4

import pytest

from porchlight.referrals.models import Flag, StatusChange
from tests.routes.operations import OPERATIONS

READ_OPERATIONS = [operation for operation in OPERATIONS if operation.method == "GET"]


@pytest.fixture
def extend_lists(
    client, platform_client, insert_row, add_document, create_member, member, referral
):
    """Add a record to each list whose own tests do not count its queries."""

    async def _extend_lists():
        flag = {"kind": "other", "note": "Unsigned", "created_by": member.id}
        change = {"from_status": "new", "to_status": "in_review", "by_user_id": member.id}
        await insert_row(Flag(referral_id=referral.id, **flag))
        await insert_row(StatusChange(referral_id=referral.id, **change))
        await add_document({"id": referral.id})
        await create_member()
        view = await client.post("/saved-views", json={"name": "Hospice"})
        email = await platform_client.post(
            f"/platform/referrals/{referral.external_id}/emails?direction=in",
            headers={"Content-Type": "message/rfc822"},
            content=f"From: desk@mercy.example\r\nSubject: {uuid4()}\r\n\r\nOrders\r\n",
        )
        view.raise_for_status()
        email.raise_for_status()

    return _extend_lists


@pytest.mark.parametrize("operation", READ_OPERATIONS, ids=str)
async def test_query_count_does_not_grow_with_the_lists(
    operation, authorize_client, path_values, extend_lists, record_queries
):
    client = await authorize_client(operation)
    client.headers["X-Background-Request"] = "true"

    await extend_lists()
    with record_queries() as short_statements:
        await operation.send(client, path_values)
    await extend_lists()
    with record_queries() as long_statements:
        response = await operation.send(client, path_values)

    assert (response.status_code, len(long_statements)) == (200, len(short_statements))
