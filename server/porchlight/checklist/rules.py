"""Which items an admission needs, and what completes each."""

from collections.abc import Collection, Mapping

from porchlight.checklist.schemas import Checklist, ChecklistItem, ItemState
from porchlight.documents.models import DocumentType
from porchlight.referrals.enums import ChecklistKey, EligibilityResult, OverrideState, ServiceLine

SHARED_KEYS = [
    ChecklistKey.PATIENT_CONTACT,
    ChecklistKey.ELIGIBLE_PAYER,
    ChecklistKey.FACE_SHEET,
    ChecklistKey.ORDERS,
    ChecklistKey.H_AND_P,
]
KEYS_BY_SERVICE_LINE = {
    ServiceLine.HOME_HEALTH: [*SHARED_KEYS, ChecklistKey.FACE_TO_FACE],
    ServiceLine.HOSPICE: [
        *SHARED_KEYS,
        ChecklistKey.TERMINAL_ILLNESS_CERTIFICATION,
        ChecklistKey.ELECTION_STATEMENT,
    ],
}


def build_checklist(
    *,
    service_line: ServiceLine,
    patient_phone: str | None,
    eligibility_result: EligibilityResult | None,
    document_types: Collection[DocumentType],
    overrides: Mapping[ChecklistKey, OverrideState],
) -> Checklist:
    """Return the items of `service_line`. An override takes precedence over the data."""
    is_complete_by_key = {
        ChecklistKey.PATIENT_CONTACT: patient_phone is not None,
        ChecklistKey.ELIGIBLE_PAYER: eligibility_result == EligibilityResult.ELIGIBLE,
        ChecklistKey.FACE_SHEET: DocumentType.FACE_SHEET in document_types,
        ChecklistKey.ORDERS: DocumentType.ORDERS in document_types,
        ChecklistKey.H_AND_P: DocumentType.H_AND_P in document_types,
    }
    items = [
        build_item(
            key, is_automatic=is_complete_by_key.get(key, False), override=overrides.get(key)
        )
        for key in KEYS_BY_SERVICE_LINE[service_line]
    ]
    return Checklist(
        items=items,
        next_cursor=None,
        completed_count=sum(item.state == "received" for item in items),
        total_count=sum(item.state != "not_applicable" for item in items),
    )


def build_item(
    key: ChecklistKey, *, is_automatic: bool, override: OverrideState | None
) -> ChecklistItem:
    state: ItemState = "missing"
    if override == OverrideState.NOT_APPLICABLE:
        state = "not_applicable"
    elif override == OverrideState.RECEIVED or is_automatic:
        state = "received"
    return ChecklistItem(key=key, state=state, is_automatic=is_automatic, override=override)
