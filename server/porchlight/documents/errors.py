from porchlight.errors import ApiError


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    code = "unsupported_media_type"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"


class TooManyPagesError(ApiError):
    status_code = 422
    code = "too_many_pages"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"
