import pytest


@pytest.fixture
def list_warnings(get_json):
    """Return the kind and the matched external ID of each warning."""

    async def list_pairs(referral):
        page = await get_json(f"/referrals/{referral['id']}/warnings")
        return [
            (item["kind"], (item["matchedReferral"] or {}).get("externalId"))
            for item in page["items"]
        ]

    return list_pairs


@pytest.mark.parametrize(
    ("npi", "expected"), [(None, []), ("1234567893", []), ("1234567890", [("invalid_npi", None)])]
)
async def test_warns_of_an_invalid_npi(put_referral, list_warnings, npi, expected):
    assert await list_warnings(await put_referral(orderingPhysicianNpi=npi)) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, []),
        ({"memberId": "1SG4TE5MK73"}, [("invalid_mbi", None)]),
        ({"memberId": "H123", "payerType": "medicare_advantage"}, []),
        ({"memberId": "H123", "payerType": None}, []),
    ],
)
async def test_warns_of_an_invalid_mbi_only_for_medicare(
    put_referral, put_eligibility, list_warnings, fields, expected
):
    referral = await put_referral()
    await put_eligibility(referral, **fields)

    assert await list_warnings(referral) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"patientFirst": "Maggie", "patientLast": "OKÁFOR"}, [("possible_duplicate", "R-1")]),
        ({"patientFirst": "Peggy"}, []),
        ({"patientLast": "Okafore"}, []),
        ({"dob": "1941-03-10"}, []),
    ],
)
async def test_matches_on_last_name_first_initial_and_birth_date(
    put_referral, list_warnings, fields, expected
):
    await put_referral("R-1")

    assert await list_warnings(await put_referral(**fields)) == expected


@pytest.mark.parametrize(
    ("referral_fields", "eligibility_fields", "expected"),
    [
        ({"patientLast": "Obi"}, {"memberId": "1eg4te5mk73"}, [("possible_duplicate", "R-1")]),
        ({"patientLast": "Obi"}, {"payer": "Aetna"}, []),
        ({}, {}, [("possible_duplicate", "R-1")]),
    ],
)
async def test_matches_once_on_payer_and_member_id(
    put_referral, put_eligibility, list_warnings, referral_fields, eligibility_fields, expected
):
    await put_eligibility(await put_referral("R-1"))
    referral = await put_referral(**referral_fields)
    await put_eligibility(referral, **eligibility_fields)

    assert await list_warnings(referral) == expected


@pytest.mark.parametrize(
    ("reason_code", "expected"), [("staffing", [("previous_patient", "R-1")]), ("duplicate", [])]
)
async def test_final_match_is_a_previous_patient_unless_it_was_a_duplicate(
    put_referral, advance_status, list_warnings, reason_code, expected
):
    await advance_status(
        await put_referral("R-1"), "in_review", "declined", reason_code=reason_code
    )

    assert await list_warnings(await put_referral()) == expected


async def test_final_referral_reports_no_match(put_referral, advance_status, list_warnings):
    await put_referral()
    referral = await advance_status(await put_referral(), "in_review", "declined")

    assert await list_warnings(referral) == []


async def test_referral_in_an_invisible_branch_is_not_a_match(
    put_referral, put_eligibility, create_branch, list_warnings
):
    await create_branch(code="south")
    await put_eligibility(await put_referral(branchCode="south"))
    referral = await put_referral()
    await put_eligibility(referral)

    assert await list_warnings(referral) == []


async def test_reports_the_five_newest_matches(put_referral, list_warnings):
    for number in range(6):
        await put_referral(f"R-{number}")

    warnings = await list_warnings(await put_referral())

    assert [external_id for _, external_id in warnings] == ["R-5", "R-4", "R-3", "R-2", "R-1"]
