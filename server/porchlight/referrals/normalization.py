"""Text normalization for search and duplicate matching.

The app's offline search applies the same steps; fixtures/search-cases.json tests both.
"""

import re
import unicodedata
from collections.abc import Iterable
from datetime import date

APOSTROPHES_AND_PERIODS = re.compile(r"['`\u2018\u2019\u02bc.]")
SEPARATORS = re.compile(r"[\s,\-\u2010-\u2015]+")


def split_tokens(text: str) -> list[str]:
    """Return the casefolded tokens of `text`, without accents, apostrophes or periods."""
    decomposed = unicodedata.normalize("NFKD", text)
    unaccented = "".join(
        character for character in decomposed if unicodedata.category(character) != "Mn"
    )
    folded = APOSTROPHES_AND_PERIODS.sub("", unaccented).casefold()
    return [token for token in SEPARATORS.split(folded) if token]


def build_search_text(fields: Iterable[str]) -> str:
    """Return the text that every token of a matching query is a substring of."""
    return " ".join(split_tokens(" ".join(fields)))


def build_patient_match_key(*, patient_first: str, patient_last: str, dob: date) -> str:
    """Return a key shared by referrals with the same last name, first initial and birth date."""
    return f"{join_tokens(patient_last)} {join_tokens(patient_first)[:1]} {dob.isoformat()}"


def build_member_match_key(*, payer: str, member_id: str) -> str | None:
    """Return a key shared by the same `payer` and `member_id`.

    A `member_id` without a digit is a placeholder, such as "unknown", and has no key.
    """
    if not any(character.isdigit() for character in member_id):
        return None
    return f"{join_tokens(payer)} {join_tokens(member_id)}"


def join_tokens(text: str) -> str:
    """Return the tokens of `text` without separators, so "De la Cruz" equals "DelaCruz"."""
    return "".join(split_tokens(text))
