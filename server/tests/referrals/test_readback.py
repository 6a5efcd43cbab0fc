from datetime import UTC, datetime

from porchlight.audit.models import AuditAction

PATH = "/platform/referrals"


async def test_platform_reads_what_staff_did(platform_client, put_referral, advance_status):
    await advance_status(await put_referral("R-1"), "in_review")

    assert (await platform_client.get(f"{PATH}/R-1")).json()["status"] == "in_review"


async def test_updated_since_is_inclusive_and_oldest_first(platform_client, create_referral):
    for day in (3, 1, 2):
        await create_referral(external_id=f"R-{day}", updated_at=datetime(2026, 6, day, tzinfo=UTC))

    response = await platform_client.get(PATH, params={"updatedSince": "2026-06-02T00:00:00Z"})

    assert [item["externalId"] for item in response.json()["items"]] == ["R-2", "R-3"]


async def test_pages_split_referrals_updated_at_the_same_instant(platform_client, create_referral):
    updated_at = datetime(2026, 6, 1, tzinfo=UTC)
    referrals = [await create_referral(updated_at=updated_at) for _ in range(3)]

    first = (await platform_client.get(PATH, params={"limit": 2})).json()
    second = (await platform_client.get(PATH, params={"cursor": first["nextCursor"]})).json()

    ids = [item["id"] for item in first["items"] + second["items"]]
    assert ids == sorted(str(referral.id) for referral in referrals)


async def test_list_omits_other_agencies(create_agency, create_client, referral):
    other_agency = await create_agency()

    assert (await create_client(other_agency.api_key).get(PATH)).json()["items"] == []


async def test_query_count_does_not_grow_with_the_list(
    platform_client, put_referral, put_eligibility, record_queries
):
    with record_queries() as empty_list_queries:
        await platform_client.get(PATH)
    for _ in range(3):
        await put_eligibility(await put_referral())

    with record_queries() as queries:
        await platform_client.get(PATH)

    assert len(queries) == len(empty_list_queries)


async def test_platform_and_staff_reads_are_audited(
    platform_client, client, referral, member, fetch_audit_events
):
    await platform_client.get(f"{PATH}/{referral.external_id}")
    await client.get(f"/referrals/{referral.id}")

    events = await fetch_audit_events(AuditAction.REFERRAL_READ)

    assert [(event.user_id, event.referral_id) for event in events] == [
        (None, referral.id),
        (member.id, referral.id),
    ]
