from porchlight.errors import ApiError


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"


class InvalidTransitionError(ApiError):
    status_code = 422
    code = "invalid_transition"


class ReasonRequiredError(ApiError):
    status_code = 422
    code = "reason_required"
