import io
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.documents.errors import ImageTooLargeError
from porchlight.documents.ingestion import store_received_file
from porchlight.documents.storage import FileBatch
from tests.documents.files import build_fax, build_pdf, build_photo

SIGNATURE_LENGTH = 8


@settings(max_examples=30)
@given(data=st.data(), damage=st.binary(min_size=1, max_size=4))
@pytest.mark.parametrize(
    "content",
    [build_pdf(), build_photo(), build_photo("PNG"), build_fax(size=(8, 8))],
    ids=["pdf", "jpeg", "png", "tiff"],
)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_damaged_file_is_stored_unless_it_exceeds_a_limit(tmp_path, content, data, damage):
    offset = data.draw(st.integers(SIGNATURE_LENGTH, len(content)))
    damaged_content = content[:offset] + damage + content[offset + len(damage) :]

    with suppress(ImageTooLargeError):
        stored_file = store_received_file(FileBatch(tmp_path), io.BytesIO(damaged_content))

        assert (tmp_path / stored_file.storage_path).stat().st_size == stored_file.size_bytes
