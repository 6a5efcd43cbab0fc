from tests.support.referrals import ELIGIBILITY_BODY


async def test_eligibility_is_null_until_checked(referral, get_json):
    assert await get_json(f"/referrals/{referral.id}/eligibility") is None


async def test_staff_read_the_latest_check(put_referral, put_eligibility, get_json):
    referral = await put_referral()
    await put_eligibility(referral, result="pending")
    await put_eligibility(referral)

    eligibility = await get_json(f"/referrals/{referral['id']}/eligibility")

    assert eligibility == ELIGIBILITY_BODY | {"referralId": referral["id"]}


async def test_first_check_is_201_and_a_later_one_is_200(put_referral, put_eligibility):
    referral = await put_referral()

    responses = [await put_eligibility(referral), await put_eligibility(referral, result="unknown")]

    assert [response.status_code for response in responses] == [201, 200]


async def test_repeated_check_publishes_no_event(put_referral, put_eligibility, fetch_events):
    referral = await put_referral()
    await put_eligibility(referral)
    await fetch_events()

    await put_eligibility(referral)

    assert await fetch_events() == []


async def test_check_changes_updated_at_but_not_the_version(
    put_referral, put_eligibility, get_json
):
    referral = await put_referral()

    await put_eligibility(referral)

    updated = await get_json(f"/referrals/{referral['id']}")
    assert updated["updatedAt"] > referral["updatedAt"]
    assert updated["version"] == referral["version"]


async def test_null_detail_is_empty(put_referral, put_eligibility):
    response = await put_eligibility(await put_referral(), result="pending", detail=None)

    assert (response.status_code, response.json()["detail"]) == (201, "")
