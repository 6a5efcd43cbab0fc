import json
from pathlib import Path

import pytest

SEARCH_CASES = json.loads(
    (Path(__file__).parents[3] / "fixtures" / "search-cases.json").read_text(encoding="utf-8")
)


@pytest.fixture
async def case_referrals(put_referral):
    for referral in SEARCH_CASES["referrals"]:
        await put_referral(referral["externalId"], **referral)


@pytest.mark.parametrize("case", SEARCH_CASES["cases"], ids=lambda case: case["query"])
async def test_shared_case_matches_its_referrals(case_referrals, search_external_ids, case):
    assert sorted(await search_external_ids(query=case["query"])) == case["expected"]


@pytest.mark.parametrize("query", ["gar%", "gar_ia", "gar/cia", "garcia\\"])
async def test_like_metacharacters_are_literal(case_referrals, search_external_ids, query):
    assert await search_external_ids(query=query) == []


async def test_search_follows_a_corrected_name(put_referral, search_external_ids):
    await put_referral("R-1", patientLast="Smyth")
    await put_referral("R-1", patientLast="Smith")

    assert await search_external_ids(query="smith") == ["R-1"]


@pytest.mark.parametrize("query", ["a", " a ", "a" * 201, "ab\x00"])
async def test_invalid_query_is_named(client, query):
    response = await client.post("/referrals/search", json={"query": query})

    assert (response.status_code, response.json()["fields"]) == (422, ["query"])


async def test_audit_event_omits_the_query(search_external_ids, fetch_audit_events):
    await search_external_ids(query="okafor")

    assert [event.details for event in await fetch_audit_events()] == [{"resultCount": 0}]
