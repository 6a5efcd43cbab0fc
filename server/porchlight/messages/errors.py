from porchlight.errors import ApiError


class InvalidReplyError(ApiError):
    status_code = 422
    code = "invalid_reply"
    message = "replyToId must be the ID of a message of the same referral."


class InvalidMentionError(ApiError):
    status_code = 422
    code = "invalid_mention"
    message = "mentions must hold only the IDs of active members who can see the referral."
