from porchlight.errors import ApiError, RateLimitedError


class SessionExpiredError(ApiError):
    status_code = 401
    code = "session_expired"
    message = "The session token is missing, invalid or expired."


class AccessEndedError(ApiError):
    status_code = 403
    code = "access_ended"
    message = "Your agency access has ended."


class AgencyNotFoundError(ApiError):
    status_code = 404
    code = "agency_not_found"
    message = "This email isn't linked to an agency account."


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    message = "The code is incorrect."


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    message = "The code has expired, was used or was never requested. Request a new code."


class AttemptsExhaustedError(ApiError):
    status_code = 429
    code = "attempts_exhausted"
    message = "The code has no attempts remaining. Request a new code."


class ResendTooSoonError(RateLimitedError):
    code = "resend_too_soon"
    message = "A code was sent recently. Retry after retryAfterSeconds."
