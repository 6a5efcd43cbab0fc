from porchlight.errors import ApiError


class InvalidEmailError(ApiError):
    status_code = 422
    code = "invalid_email"


class UnknownCharsetError(InvalidEmailError):
    code = "unknown_charset"
