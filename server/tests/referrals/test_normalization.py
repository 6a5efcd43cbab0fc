from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.referrals.normalization import (
    build_member_match_key,
    build_patient_match_key,
    build_search_text,
    split_tokens,
)

DOB = date(1941, 3, 9)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("García-Núñez", ["garcia", "nunez"]),
        ("Jose\u0301", ["jose"]),
        ("O\u2019Brien,  Maeve", ["obrien", "maeve"]),
        ("St. Mary's", ["st", "marys"]),
        ("STRAUß", ["strauss"]),
        ("R\u201110482\u00a0I50.9", ["r", "10482", "i509"]),
        ("\ufb01nch", ["finch"]),
        (" .,- ", []),
    ],
)
def test_splits_text_into_normalized_tokens(text, expected):
    assert split_tokens(text) == expected


@given(st.lists(st.text(), min_size=1, max_size=4))
def test_search_text_contains_every_token_of_every_field(fields):
    search_text = build_search_text(fields)

    assert all(token in search_text for field in fields for token in split_tokens(field))


def test_patient_key_ignores_accents_spacing_and_the_rest_of_the_first_name():
    key = build_patient_match_key(patient_first="Émile", patient_last="De la Cruz", dob=DOB)

    assert key == build_patient_match_key(patient_first="E.", patient_last="DELA-CRUZ", dob=DOB)


def test_member_match_key_ignores_case_and_dashes():
    key = build_member_match_key(payer="Medicare", member_id="1EG4-TE5-MK73")

    assert key == build_member_match_key(payer="MEDICARE", member_id="1eg4te5mk73")


@pytest.mark.parametrize("member_id", ["", "--", "N/A", "unknown"])
def test_placeholder_member_id_has_no_member_match_key(member_id):
    assert build_member_match_key(payer="Medicare", member_id=member_id) is None
