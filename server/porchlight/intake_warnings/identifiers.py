"""Format checks for National Provider Identifiers and Medicare Beneficiary Identifiers."""

import re

from porchlight.referrals.normalization import join_tokens

NPI_PATTERN = re.compile(r"[0-9]{10}")
NPI_LUHN_PREFIX = "80840"

MBI_LETTER = "[AC-HJKMNP-RT-Y]"
MBI_ALPHANUMERIC = f"(?:{MBI_LETTER}|[0-9])"
MBI_PATTERN = re.compile(
    f"[1-9](?:{MBI_LETTER}{MBI_ALPHANUMERIC}[0-9]){{2}}{MBI_LETTER}{{2}}[0-9]{{2}}"
)


def is_valid_npi(npi: str) -> bool:
    """Return whether `npi` has 10 digits and passes the Luhn check with the prefix 80840."""
    digits = join_tokens(npi)
    return NPI_PATTERN.fullmatch(digits) is not None and passes_luhn_check(NPI_LUHN_PREFIX + digits)


def is_valid_mbi(member_id: str) -> bool:
    """Return whether `member_id` has the MBI format, ignoring case, dashes and spaces."""
    return MBI_PATTERN.fullmatch(join_tokens(member_id).upper()) is not None


def passes_luhn_check(digits: str) -> bool:
    """Return whether the last of `digits` is the Luhn check digit of the others."""
    unchanged_sum = sum(int(digit) for digit in digits[-1::-2])
    doubled_sum = sum(sum(divmod(2 * int(digit), 10)) for digit in digits[-2::-2])
    return (unchanged_sum + doubled_sum) % 10 == 0
