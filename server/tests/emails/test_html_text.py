import pytest

from porchlight.emails.html_text import convert_html_to_text


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>One</p><p>Two</p>", "One\n\nTwo"),
        ("<div>One</div>\n<div>Two<br></div><div>Three</div>", "One\nTwo\nThree"),
        ("<div>One</div><div><br></div><div>Two</div>", "One\n\nTwo"),
        ("One<br>Two<br><br>Three", "One\nTwo\n\nThree"),
        ("Dose <b>2</b>5\n  mg", "Dose 25 mg"),
        ("A1c &lt; 7&nbsp;&amp; stable", "A1c < 7 & stable"),
        ("<ul><li>Orders</li><li>H&amp;P</li></ul>", "- Orders\n- H&P"),
        ("<table><tr><td>MRN</td><td>42</td></tr><tr><td>Room</td></tr></table>", "MRN 42\nRoom"),
        ("<pre>One\nTwo</pre>", "One\nTwo"),
        ('<a href="https://portal.example/1">Portal</a>', "Portal (https://portal.example/1)"),
        ("<title>T</title><style>p {}</style><script>run()</script><!-- note -->Text", "Text"),
    ],
)
def test_html_becomes_the_text_that_a_reader_sees(html, expected):
    assert convert_html_to_text(html) == expected


def test_deeply_nested_html_is_converted():
    assert convert_html_to_text("<span>" * 2000 + "Text") == "Text"
