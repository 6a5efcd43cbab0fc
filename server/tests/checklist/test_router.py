import pytest


@pytest.fixture
def put_override(client, referral):
    async def _put_override(override, key="face_to_face"):
        path = f"/referrals/{referral.id}/checklist/{key}"
        return await client.put(path, json={"override": override})

    return _put_override


async def test_referral_data_completes_items(put_referral, put_eligibility, add_document, get_json):
    referral = await put_referral(patientPhone="555-0142")
    await put_eligibility(referral)
    await add_document(referral, type="orders")

    checklist = await get_json(f"/referrals/{referral['id']}/checklist")

    automatic_keys = [item["key"] for item in checklist["items"] if item["isAutomatic"]]
    assert automatic_keys == ["patient_contact", "eligible_payer", "orders"]


@pytest.mark.parametrize(
    ("override", "expected"),
    [("received", "received"), ("not_applicable", "not_applicable"), (None, "missing")],
)
async def test_override_replaces_the_previous_one(put_override, override, expected):
    await put_override("received")

    item = (await put_override(override)).json()["items"][-1]

    assert (item["state"], item["override"]) == (expected, override)


async def test_override_keeps_the_version(put_override, referral, get_json):
    await put_override("received")

    assert (await get_json(f"/referrals/{referral.id}"))["version"] == 1


async def test_only_a_changed_override_publishes_an_event(put_override, fetch_events):
    for override in (None, "received", "received"):
        await put_override(override)

    assert len(await fetch_events()) == 1


async def test_item_of_the_other_service_line_is_refused(put_override):
    response = await put_override("received", key="election_statement")

    assert (response.status_code, response.json()["fields"]) == (422, ["key"])
