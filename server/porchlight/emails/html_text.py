"""Plain text from the HTML body of an email."""

import re
from collections.abc import Iterator

from bs4 import BeautifulSoup
from bs4.element import NavigableString, PageElement, Tag

# Marks the edge of a block. Adjacent edges make one line break, unlike adjacent <br> elements.
BLOCK_EDGE = "\x00"
BLOCK_EDGES_PATTERN = re.compile(rf"\n?(?: *{BLOCK_EDGE})+")

HIDDEN_TAGS = frozenset({"script", "style", "template", "title"})
PARAGRAPH_TAGS = frozenset({"blockquote", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "p", "pre"})
BLOCK_TAGS = frozenset(
    {"address", "article", "dd", "div", "dt", "footer", "header", "ol", "section", "tr", "ul"}
)


def convert_html_to_text(html: str) -> str:
    """Return what a reader sees, with line breaks, list items and link addresses."""
    document = BeautifulSoup(html.replace(BLOCK_EDGE, ""), "html.parser")
    text = BLOCK_EDGES_PATTERN.sub("\n", re.sub(r" +", " ", "".join(_extract_text(document))))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def _extract_text(document: BeautifulSoup) -> Iterator[str]:
    # A stack instead of recursion, because unclosed tags nest without limit.
    stack: list[tuple[PageElement | str, bool]] = [(document, False)]
    while stack:
        node, is_preformatted = stack.pop()
        if isinstance(node, Tag) and node.name not in HIDDEN_TAGS:
            prefix, suffix = _get_delimiters(node)
            yield prefix
            is_preformatted = is_preformatted or node.name == "pre"
            stack.append((suffix, True))
            stack.extend((child, is_preformatted) for child in reversed(node.contents))
        # Comments and declarations are subclasses of NavigableString.
        elif isinstance(node, str) and type(node) in (str, NavigableString):
            yield node if is_preformatted else re.sub(r"\s+", " ", node)


def _get_delimiters(tag: Tag) -> tuple[str, str]:
    """Return the text that goes before and after the content of `tag`."""
    if tag.name == "br":
        return "\n", ""
    if tag.name == "li":
        return f"{BLOCK_EDGE}- ", BLOCK_EDGE
    if tag.name in ("td", "th"):
        return " ", " "
    if tag.name in PARAGRAPH_TAGS:
        return "\n\n", "\n\n"
    if tag.name in BLOCK_TAGS:
        return BLOCK_EDGE, BLOCK_EDGE
    address = str(tag.get("href", "")) if tag.name == "a" else ""
    if address.startswith(("http://", "https://")) and address != tag.string:
        return "", f" ({address})"
    return "", ""
