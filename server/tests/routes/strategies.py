"""Hypothesis strategies that change a valid request, within its schema and outside it."""

import json
from datetime import UTC

from hypothesis import strategies as st

from tests.routes.operations import OPENAPI

BOUNDARY_VALUES = [
    *("", " ", "\x00", "a\x00b", "\ud800", "%", "_", "\\", "'", "--", "\r\n", "\u0301\u0301", "ﷺ"),
    *(
        "0001-01-01",
        "9999-12-31",
        "2026-02-30",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59Z",
    ),
    *(0, -1, 2**31 - 1, 2**31, 2**63, 10**400, 0.5, float("nan"), float("inf")),
    *(None, True, [], [None], ["\x00"], {}, {"\ud800": 1}, "😀" * 3000),
]
MALFORMED_VALUES = st.sampled_from(BOUNDARY_VALUES) | st.text(st.characters(), max_size=20)
STRINGS_BY_FORMAT = {
    "date": st.dates().map(str),
    "date-time": st.datetimes(timezones=st.just(UTC)).map(str),
    "email": st.emails(),
    "uuid": st.uuids().map(str),
}


def resolve_schema(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return OPENAPI["components"]["schemas"].get(name, schema)


def generate_string(schema):
    max_length = schema.get("maxLength", 20)
    longest = st.characters(codec="utf-8").map(lambda character: character * max_length)
    return STRINGS_BY_FORMAT.get(schema.get("format"), st.text(max_size=max_length) | longest)


def generate_value(schema):
    """Return values that match `schema`, and at any depth some that do not."""
    match resolve_schema(schema):
        case {"anyOf": options}:
            return st.one_of([generate_value(option) for option in options])
        case {"enum": values}:
            matching = st.sampled_from(values)
        case {"const": value}:
            matching = st.just(value)
        case {"properties": properties}:
            fields = {name: generate_value(field) for name, field in properties.items()}
            matching = st.fixed_dictionaries({}, optional=fields)
        case {"type": "array", "items": item}:
            matching = st.lists(generate_value(item), max_size=3)
        case {"type": "string"} as string_schema:
            matching = generate_string(string_schema)
        case {"type": "integer"}:
            matching = st.integers()
        case {"type": "boolean"}:
            matching = st.booleans()
        case _:
            matching = st.none()
    return st.booleans().flatmap(
        lambda is_malformed: MALFORMED_VALUES if is_malformed else matching
    )


def generate_changes(schemas_by_name):
    """Return new values for a few fields, so that the others still pass validation."""
    changes = [
        st.tuples(st.just(name), generate_value(schema)) for name, schema in schemas_by_name.items()
    ]
    return st.lists(st.one_of(changes), max_size=2).map(dict) if changes else st.just({})


def convert_to_text(changes):
    """Return `changes` as a URL or form can hold them."""
    return {
        name: str(value).encode(errors="backslashreplace").decode()
        for name, value in changes.items()
    }


@st.composite
def generate_body(draw, operation):
    valid = operation.valid_input
    [(media_type, content)] = operation.description["requestBody"]["content"].items()
    schema = content["schema"]
    properties = resolve_schema(schema.get("anyOf", [schema])[0]).get("properties", {})
    headers = {"Content-Type": media_type}
    if draw(st.integers(0, 9)) == 9 or not properties:
        return {"headers": headers, "content": draw(st.binary(max_size=200))}
    changes = draw(generate_changes(properties))
    if media_type == "application/json":
        return {"headers": headers, "content": json.dumps(valid["json"] | changes)}
    name, file_content = valid["files"]["file"]
    file_content = draw(st.just(file_content) | st.binary().map(file_content[:40].__add__))
    return {
        "data": valid["data"] | convert_to_text(changes),
        "files": {"file": (name, file_content)},
    }


@st.composite
def generate_request(draw, operation):
    """Return changed path values, and the rest of the request."""
    path_changes = draw(st.just({}) | generate_changes(operation.list_parameters("path")))
    query_changes = draw(generate_changes(operation.list_parameters("query")))
    body = draw(generate_body(operation)) if "requestBody" in operation.description else {}
    params = operation.valid_input.get("params", {}) | convert_to_text(query_changes)
    return convert_to_text(path_changes), {"params": params, **body}
