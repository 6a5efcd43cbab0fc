import pytest

from porchlight.checklist.rules import build_checklist

SHARED_KEYS = ["patient_contact", "eligible_payer", "face_sheet", "orders", "h_and_p"]
NO_DATA = {
    "service_line": "home_health",
    "patient_phone": None,
    "eligibility_result": None,
    "document_types": [],
    "overrides": {},
}


@pytest.mark.parametrize(
    ("service_line", "expected"),
    [
        ("home_health", [*SHARED_KEYS, "face_to_face"]),
        ("hospice", [*SHARED_KEYS, "terminal_illness_certification", "election_statement"]),
    ],
)
def test_service_line_decides_the_items(service_line, expected):
    checklist = build_checklist(**NO_DATA | {"service_line": service_line})

    assert [item.key for item in checklist.items] == expected


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        ({}, []),
        ({"patient_phone": "555-0142"}, ["patient_contact"]),
        ({"eligibility_result": "eligible"}, ["eligible_payer"]),
        ({"eligibility_result": "ineligible"}, []),
        ({"eligibility_result": "pending"}, []),
        ({"document_types": ["face_sheet"]}, ["face_sheet"]),
        ({"document_types": ["orders", "h_and_p"]}, ["orders", "h_and_p"]),
        ({"document_types": ["insurance_card", "other"]}, []),
        ({"overrides": {"face_to_face": "received"}}, ["face_to_face"]),
        ({"overrides": {"election_statement": "received"}}, []),
    ],
)
def test_data_and_overrides_complete_their_items(data, expected):
    checklist = build_checklist(**NO_DATA | data)

    assert [item.key for item in checklist.items if item.state == "received"] == expected


def test_item_that_is_not_applicable_is_in_neither_count():
    data = {"document_types": ["orders", "h_and_p"], "overrides": {"orders": "not_applicable"}}

    checklist = build_checklist(**NO_DATA | data)

    assert (checklist.completed_count, checklist.total_count) == (1, 5)
