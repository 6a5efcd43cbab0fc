import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.intake_warnings.identifiers import is_valid_mbi, is_valid_npi

VALID_NPI = "1234567893"
VALID_MBI = "1EG4TE5MK73"
MBI_LETTERS = set(string.ascii_uppercase) - set("SLOIBZ")
MBI_DIGITS = set(string.digits)


@pytest.mark.parametrize("npi", [VALID_NPI, "1245319599", " 1234567893 ", "123-456-7893"])
def test_accepts_npi_with_correct_check_digit(npi):
    assert is_valid_npi(npi)


@pytest.mark.parametrize(
    "npi", ["1234567890", "123456789", "12345678930", "123456789X", "", "\u0661234567893"]
)
def test_rejects_malformed_npi(npi):
    assert not is_valid_npi(npi)


@given(st.text(string.digits, min_size=9, max_size=9))
def test_every_npi_prefix_has_one_check_digit(prefix):
    assert sum(is_valid_npi(prefix + digit) for digit in string.digits) == 1


@given(index=st.integers(0, 9), offset=st.integers(1, 9))
def test_detects_any_single_digit_error_in_npi(index, offset):
    digit = (int(VALID_NPI[index]) + offset) % 10

    assert not is_valid_npi(f"{VALID_NPI[:index]}{digit}{VALID_NPI[index + 1 :]}")


@pytest.mark.parametrize("member_id", [VALID_MBI, "1EG4-TE5-MK73", "1eg4 te5 mk73"])
def test_accepts_mbi_in_any_case_and_grouping(member_id):
    assert is_valid_mbi(member_id)


@pytest.mark.parametrize("member_id", ["", "1EG4TE5MK7", "1EG4TE5MK731", "123456789A"])
def test_rejects_mbi_of_wrong_length(member_id):
    assert not is_valid_mbi(member_id)


@pytest.mark.parametrize(
    ("index", "expected"),
    [
        (0, MBI_DIGITS - {"0"}),
        *[(index, MBI_LETTERS) for index in (1, 4, 7, 8)],
        *[(index, MBI_LETTERS | MBI_DIGITS) for index in (2, 5)],
        *[(index, MBI_DIGITS) for index in (3, 6, 9, 10)],
    ],
)
def test_each_mbi_position_accepts_only_its_characters(index, expected):
    accepted = {
        character
        for character in string.ascii_uppercase + string.digits
        if is_valid_mbi(VALID_MBI[:index] + character + VALID_MBI[index + 1 :])
    }

    assert accepted == expected
