import base64
from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.emails.errors import InvalidEmailError, UnknownCharsetError
from porchlight.emails.parser import Attachment, parse_email
from tests.emails.messages import build_forward, build_message


def parse_lines(*lines):
    return parse_email("\r\n".join(lines).encode())


@pytest.mark.parametrize(
    "value", ["Müller 🎉", "=?utf-8?b?TcO8bGxlciDwn46J?=", "=?iso-8859-1?q?M=FCller?=\r\n 🎉"]
)
def test_subject_is_decoded(value):
    assert parse_lines(f"Subject: {value}", "", "Text").subject == "Müller 🎉"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("a@x.example, Bo <b@x.example>", ["a@x.example", "Bo <b@x.example>"]),
        ('"Reyes, Dana" <d@x.example>', ["Reyes, Dana <d@x.example>"]),
        ("=?utf-8?q?M=C3=BCller=2C_Jo?= <j@x.example>", ["Müller, Jo <j@x.example>"]),
        ("Zoë <z@x.example>", ["Zoë <z@x.example>"]),
        ("undisclosed-recipients:;", []),
    ],
)
def test_recipients_are_decoded(value, expected):
    assert parse_lines(f"To: {value}", "", "Text").recipients == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("Tue, 05 Jan 2027 09:30:00 -0800", datetime(2027, 1, 5, 17, 30, tzinfo=UTC)),
        ("5 Jan 2027 09:30:00 -0000", datetime(2027, 1, 5, 9, 30, tzinfo=UTC)),
        ("Fri, 31 Dec 9999 23:59:59 -0800", None),
        ("Wed, 01 Jan 2600 00:00:00 +0000", None),
        ("yesterday", None),
    ],
)
def test_date_is_converted_to_utc(value, expected):
    assert parse_lines(f"Date: {value}", "", "Text").sent_at == expected


@pytest.mark.parametrize(
    "parameter",
    ['filename="é.txt"', "filename*=utf-8''%C3%A9.txt", 'filename="=?utf-8?b?w6kudHh0?="'],
)
def test_file_name_is_decoded(parameter):
    parsed = parse_lines("Subject: S", f"Content-Disposition: attachment; {parameter}", "", "Text")

    assert parsed.attachments == [Attachment("é.txt", b"Text")]


@pytest.mark.parametrize(("plain_text", "expected"), [("Plain", "Plain"), (" ", "Rich")])
def test_html_alternative_is_used_only_without_plain_text(plain_text, expected):
    message = build_message(text=plain_text)
    message.add_alternative("<p>Rich</p>", subtype="html")

    assert parse_email(message.as_bytes()).body_text == expected


def test_attachment_inside_the_html_alternative_is_found():
    message = build_message()
    message.add_alternative("<p>Rich</p>", subtype="html")
    message.get_payload(1).add_related(b"card", "image", "png", filename="card.png")

    assert parse_email(message.as_bytes()).attachments == [Attachment("card.png", b"card")]


def test_forwarded_text_follows_the_body():
    parsed = parse_email(build_forward(build_message()).as_bytes())

    assert parsed.body_text == (
        "Please review.\n\n"
        "---------- Forwarded message ----------\n"
        "From: Dana Reyes <dana@hospital.example>\n"
        "Date: Tue, 05 Jan 2027 09:30:00 -0800\n"
        "Subject: Referral\n"
        "To: intake@agency.example\n\n"
        "See attached."
    )


@pytest.mark.parametrize("content_type", ["message/rfc822", "application/octet-stream"])
def test_base64_encoded_forward_is_read(content_type):
    forwarded = build_message(attachments={"orders.pdf": b"orders"}).as_bytes()

    parsed = parse_lines(
        "Subject: Fwd",
        f'Content-Type: {content_type}; name="Original.eml"',
        "Content-Transfer-Encoding: base64",
        "",
        base64.encodebytes(forwarded).decode(),
    )

    assert parsed.attachments[-1] == Attachment("orders.pdf", b"orders")


@pytest.mark.parametrize("line_end", ["\r\n", "\n", "\r", "  \r\n"])
def test_quoted_printable_lines_are_joined(line_end):
    body = f"Caf=C3={line_end}=A9"

    parsed = parse_lines("Subject: S", "Content-Transfer-Encoding: quoted-printable", "", body)

    assert parsed.body_text == "Café"


@pytest.mark.parametrize(
    ("text", "subtype"),
    [("word " * 50_000, "plain"), ("Text" + " \n" * 1_000_000 + "More", "html")],
    ids=["plain", "html"],
)
def test_very_long_body_says_that_it_is_truncated(text, subtype):
    parsed = parse_lines("Subject: S", f"Content-Type: text/{subtype}", "", text)

    assert parsed.body_text.endswith("[This email is too long to show in full.]")


def test_text_after_a_large_embedded_image_is_kept():
    html = f'<img src="data:image/png;base64,{"A" * 3_000_000}">Text'

    assert parse_lines("Subject: S", "Content-Type: text/html", "", html).body_text == "Text"


def test_null_characters_are_removed():
    parsed = parse_lines("Subject: A\x00B", "", "C\x00D")

    assert (parsed.subject, parsed.body_text) == ("AB", "CD")


@pytest.mark.parametrize(
    "header", ["Content-Type: text/plain; charset=x-martian", "Subject: =?x-martian?q?a?="]
)
def test_unknown_charset_is_named(header):
    with pytest.raises(UnknownCharsetError, match="x-martian"):
        parse_lines("From: a@x.example", header, "", "Text")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"subject": "Referral"}', id="json"),
        pytest.param(b"Subject: S\n" + b"Content-Type: message/rfc822\n\n" * 2000, id="nested"),
    ],
)
def test_invalid_message_is_refused(content):
    with pytest.raises(InvalidEmailError):
        parse_email(content)


FORWARD = build_forward(build_message(attachments={"é.pdf": b"orders"})).as_bytes()


@given(offset=st.integers(0, len(FORWARD)), damage=st.binary(max_size=8))
def test_damaged_message_gives_storable_text_or_is_refused(offset, damage):
    with suppress(InvalidEmailError, UnknownCharsetError):
        parsed = parse_email(FORWARD[:offset] + damage + FORWARD[offset:])

        names = [attachment.name for attachment in parsed.attachments]
        texts = [parsed.sender, parsed.subject, parsed.body_text, *parsed.recipients, *names]
        assert b"\x00" not in "".join(texts).encode()
