from enum import StrEnum


class ServiceLine(StrEnum):
    HOME_HEALTH = "home_health"
    HOSPICE = "hospice"


class ReferralStatus(StrEnum):
    NEW = "new"
    IN_REVIEW = "in_review"
    PENDING_INFO = "pending_info"
    ACCEPTED = "accepted"
    SCHEDULED = "scheduled"
    ADMITTED = "admitted"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Channel(StrEnum):
    FAX = "fax"
    PORTAL = "portal"
    EMAIL = "email"
    PHONE = "phone"


class ReasonCode(StrEnum):
    STAFFING = "staffing"
    OUT_OF_AREA = "out_of_area"
    PAYER = "payer"
    CLINICAL = "clinical"
    NOT_HOMEBOUND = "not_homebound"
    CHOSE_ANOTHER_AGENCY = "chose_another_agency"
    PATIENT_REFUSED = "patient_refused"
    DIED = "died"
    DUPLICATE = "duplicate"
    OTHER = "other"


class EligibilityResult(StrEnum):
    ELIGIBLE = "eligible"
    INELIGIBLE = "ineligible"
    UNKNOWN = "unknown"
    PENDING = "pending"


class PayerType(StrEnum):
    MEDICARE = "medicare"
    MEDICARE_ADVANTAGE = "medicare_advantage"
    MEDICAID = "medicaid"
    COMMERCIAL = "commercial"
    OTHER = "other"


class FlagKind(StrEnum):
    MISSING_DOCS = "missing_docs"
    PAYER_ISSUE = "payer_issue"
    CLINICAL = "clinical"
    OTHER = "other"


class ChecklistKey(StrEnum):
    PATIENT_CONTACT = "patient_contact"
    ELIGIBLE_PAYER = "eligible_payer"
    FACE_SHEET = "face_sheet"
    ORDERS = "orders"
    H_AND_P = "h_and_p"
    FACE_TO_FACE = "face_to_face"
    TERMINAL_ILLNESS_CERTIFICATION = "terminal_illness_certification"
    ELECTION_STATEMENT = "election_statement"


class OverrideState(StrEnum):
    RECEIVED = "received"
    NOT_APPLICABLE = "not_applicable"
