"""Display names of documents. Stored files have generated names."""

import re
import unicodedata

from porchlight.documents.limits import MAX_NAME_LENGTH
from porchlight.documents.media_types import FILE_EXTENSIONS, MediaType

# Control characters, surrogates, and the direction overrides that can disguise an extension.
UNPRINTABLE_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")


def normalize_name(name: str) -> str:
    """Return `name` as one trimmed NFC line of at most MAX_NAME_LENGTH characters."""
    words = UNPRINTABLE_PATTERN.sub(" ", unicodedata.normalize("NFC", name)).split()
    return " ".join(words)[:MAX_NAME_LENGTH]


def build_download_name(name: str, media_type: MediaType) -> str:
    """Return `name` without path separators, ending in an extension of `media_type`."""
    extensions = FILE_EXTENSIONS[media_type]
    file_name = re.sub(r"[/\\]", "-", name)
    return file_name if file_name.lower().endswith(extensions) else file_name + extensions[0]
