import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.notifications.models import Notification
from tests.support.referrals import REFERRAL_BODY

pytestmark = pytest.mark.usefixtures("branch")

PATH = "/platform/referrals/R-1"
OPTIONAL_FIELDS = {
    "orderingPhysician": "Dr. Amara Singh",
    "orderingPhysicianNpi": "1234567893",
    "diagnoses": [{"code": "I50.9", "text": "Heart failure"}],
    "requestedStart": "2026-06-03",
    "orderedStart": "2026-06-04",
    "dischargeAt": "2026-06-02T15:00:00Z",
    "patientPhone": "555-0142",
    "patientAddress": "12 Elm Street",
    "sourceContactName": "Lee Park",
    "sourceContactPhone": "555-0177",
    "channel": "fax",
    "receivedAt": "2026-06-01T14:00:00Z",
}


async def test_first_put_creates_a_new_referral(platform_client):
    response = await platform_client.put(PATH, json=REFERRAL_BODY)

    assert response.status_code == 201
    assert response.json().items() >= {"externalId": "R-1", "status": "new", "version": 1}.items()


async def test_staff_read_every_field_that_the_platform_sent(put_referral, get_json):
    created = await put_referral(**OPTIONAL_FIELDS)

    referral = await get_json(f"/referrals/{created['id']}")

    assert referral.items() >= (REFERRAL_BODY | OPTIONAL_FIELDS).items()


async def test_repeated_put_changes_nothing(platform_client, put_referral, fetch_events):
    created = await put_referral("R-1", **OPTIONAL_FIELDS)
    await fetch_events()

    response = await platform_client.put(PATH, json=REFERRAL_BODY | OPTIONAL_FIELDS)

    assert (response.status_code, response.json()) == (200, created)
    assert await fetch_events() == []


async def test_concurrent_puts_create_one_referral(platform_client):
    responses = await asyncio.gather(
        *(platform_client.put(PATH, json=REFERRAL_BODY) for _ in range(8))
    )

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert {response.json()["version"] for response in responses} == {1}


async def test_changed_field_increments_the_version(put_referral):
    await put_referral("R-1")

    assert (await put_referral("R-1", patientPhone="555-0142"))["version"] == 2


async def test_put_clears_omitted_fields_except_received_at(put_referral):
    await put_referral("R-1", **OPTIONAL_FIELDS)

    referral = await put_referral("R-1")

    assert [name for name in OPTIONAL_FIELDS if referral[name]] == ["receivedAt"]
    assert referral["receivedAt"] == OPTIONAL_FIELDS["receivedAt"]


@pytest.mark.parametrize("empty_value", [None, ""])
async def test_empty_optional_fields_equal_omitted_ones(put_referral, empty_value):
    created = await put_referral("R-1")

    assert await put_referral("R-1", **dict.fromkeys(OPTIONAL_FIELDS, empty_value)) == created


async def test_blank_optional_text_is_null(put_referral):
    assert (await put_referral(patientPhone="  "))["patientPhone"] is None


async def test_put_keeps_the_status(put_referral, advance_status):
    await advance_status(await put_referral("R-1"), "in_review")

    assert (await put_referral("R-1", patientLast="Obi"))["status"] == "in_review"


async def test_agencies_can_use_the_same_external_id(
    put_referral, create_agency, create_branch, create_client
):
    await put_referral("R-1")
    other_agency = await create_agency()
    await create_branch(agency=other_agency, code="north")

    response = await create_client(other_agency.api_key).put(PATH, json=REFERRAL_BODY)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("branchCode", "unknown"),
        ("serviceLine", "dialysis"),
        ("patientLast", " "),
        ("patientLast", "Oka\x00for"),
        ("patientFirst", "a" * 201),
        ("dob", "03/09/1941"),
        ("orderedStart", "9999-12-31"),
        ("receivedAt", "2026-06-01T14:00:00"),
        ("diagnoses", [{"code": "I10", "text": "Hypertension"}] * 51),
    ],
)
async def test_invalid_field_is_named(platform_client, field, value):
    response = await platform_client.put(PATH, json=REFERRAL_BODY | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
async def test_only_a_recent_referral_notifies_the_branch(
    put_referral, member, fetch_all, age_hours, expected_count
):
    await put_referral(receivedAt=(get_current_time() - timedelta(hours=age_hours)).isoformat())

    assert len(await fetch_all(select(Notification))) == expected_count
